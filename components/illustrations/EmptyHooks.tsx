import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useColors } from '@/components/theme';

import { Scene } from './Scene';

/** For a list without items. */
export function EmptyHooks(): ReactElement {
  const colors = useColors();
  return (
    <Scene>
      <Path d="M13 136h174" />
      <Rect x={58} y={18} width={112} height={18} rx={3} fill={colors.surfaceTint} />
      <Path d="M80 27v20a5 5 0 0 0 10 0 M112 27v20a5 5 0 0 0 10 0 M144 27v20a5 5 0 0 0 10 0" />
      <Path
        d="M117 52l-11 14 M117 52l11 14 M102 66h30l3 30H99z"
        stroke={colors.border}
        strokeDasharray="3 5"
      />
      <Rect x={66} y={110} width={96} height={7} rx={2} fill={colors.surfaceTint} />
      <Path d="M75 117v19 M153 117v19" />
    </Scene>
  );
}
