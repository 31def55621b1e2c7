import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useColors } from '@/components/theme';

import { Scene } from './Scene';

/** For a search without matches. */
export function Magnifier(): ReactElement {
  const colors = useColors();
  return (
    <Scene>
      <Path d="M13 136h174 M140 46V23a5 5 0 0 0-5-5H67a5 5 0 0 0-5 5v113 M140 136v-31" />
      <Path
        d="M74 38h8v8h-8z M90 42h34 M74 62h8v8h-8z M90 66h8 M74 86h8v8h-8z M90 90h10 M74 110h8v8h-8z M90 114h34"
        stroke={colors.border}
      />
      <Circle cx={134} cy={75} r={29} fill={colors.surfaceTint} />
      <Path d="M125 66l18 18 M143 66l-18 18" />
      <Path d="M155 96l22 22" strokeWidth={4} />
    </Scene>
  );
}
