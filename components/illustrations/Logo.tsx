import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/components/theme';

import { LOGO_PATHS } from './logoPaths';

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={LOGO_PATHS.join(' ')}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
