import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useColors } from '@/components/theme';

import { Scene } from './Scene';

/** For a day on which every entry is checked. */
export function OpenDoor(): ReactElement {
  const colors = useColors();
  return (
    <Scene>
      <Path d="M96 108c12-11 30-11 44-3 M140 136l18 14H96" stroke={colors.border} />
      <Path d="M13 136h47 M96 136h91 M60 136V10a5 5 0 0 1 5-5h70a5 5 0 0 1 5 5v126" />
      <Path d="M60 8l36 14v128l-36-14z" fill={colors.surfaceTint} />
      <Path d="M88 80v12" />
      <Circle cx={118} cy={48} r={10.5} fill={colors.starFill} stroke={colors.starOutline} />
    </Scene>
  );
}
