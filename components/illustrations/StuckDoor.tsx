import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useColors } from '@/components/theme';

import { Scene } from './Scene';

/** For an error. */
export function StuckDoor(): ReactElement {
  const colors = useColors();
  return (
    <Scene>
      <Path d="M13 136h174 M60 136V10a5 5 0 0 1 5-5h70a5 5 0 0 1 5 5v126" />
      <Rect x={68} y={13} width={64} height={123} rx={2} fill={colors.surfaceTint} />
      <Path d="M123 86v12" />
      <Path d="M100 32l21 37H79z M100 46v11 M100 63v.1" stroke={colors.warning} strokeWidth={2} />
    </Scene>
  );
}
