import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { G, Path } from 'react-native-svg';

import { useColors } from '@/components/theme';

const WIDTH = 200;
const HEIGHT = 156;
/** On a shorter screen the drawing shrinks, to keep the action below it in view. */
const MIN_FULL_SIZE_SCREEN_HEIGHT = 700;

/** The canvas, line style and potted plant that all drawings share. The floor is at y = 136. */
export function Scene({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const scale = useSafeAreaFrame().height < MIN_FULL_SIZE_SCREEN_HEIGHT ? 0.6 : 1;
  return (
    <Svg
      aria-hidden
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M24 116h22l-3 20H27z M35 116V96" />
        <Path d="M35 104c-8 0-12-5-12-12 8 0 12 5 12 12z M35 98c0-8 4-12 11-12 0 7-4 12-11 12z" />
        {children}
      </G>
    </Svg>
  );
}
