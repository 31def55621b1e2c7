import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useColors } from '@/components/theme';

import { Scene } from './Scene';

/** For a day without entries. */
export function ClosedDoor(): ReactElement {
  const colors = useColors();
  return (
    <Scene>
      <Path d="M13 136h174 M75 146h50 M60 136V10a5 5 0 0 1 5-5h70a5 5 0 0 1 5 5v126" />
      <Rect x={68} y={13} width={64} height={123} rx={2} fill={colors.surfaceTint} />
      <Rect x={80} y={27} width={40} height={34} rx={2} />
      <Path d="M123 80v12" />
    </Scene>
  );
}
