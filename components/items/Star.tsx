import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/components/theme';

const STAR_PATH = 'M12 3.2l2.6 5.9 6.4.6-4.8 4.3 1.4 6.3L12 17l-5.6 3.3L7.8 14 3 9.7l6.4-.6z';

export function Star({ isFilled = true }: { isFilled?: boolean }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? colors.starFill : 'none'}
        stroke={isFilled ? colors.starOutline : colors.text}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
