import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { useColors } from '@/components/theme';
import { RADII_M, type RadiusM } from '@/domain/place';

const RING_WIDTHS: Record<RadiusM, number> = { 100: 40, 200: 70, 500: 106 };
const RING_FLATTENING = 0.32;
const PIN_PATH =
  'M110 56c-10-13-16-22-16-31a16 16 0 0 1 32 0c0 9-6 18-16 31z M110 19a6 6 0 1 0 0 12 6 6 0 0 0 0-12z';

/** A pin inside one ring for each radius. `null` draws the place as not set. */
export function RadiusRings({
  selectedRadiusM,
}: {
  selectedRadiusM: RadiusM | null;
}): ReactElement {
  const colors = useColors();
  const isSet = selectedRadiusM !== null;
  return (
    <Svg aria-hidden width={220} height={100} viewBox="0 0 220 100">
      {RADII_M.map((radiusM) => {
        const isSelected = radiusM === selectedRadiusM;
        return (
          <Ellipse
            key={radiusM}
            cx={110}
            cy={56}
            rx={RING_WIDTHS[radiusM]}
            ry={RING_WIDTHS[radiusM] * RING_FLATTENING}
            fill={isSelected ? colors.surfaceTint : 'none'}
            stroke={isSelected ? colors.primary : colors.border}
            strokeWidth={isSelected ? 1.5 : 1}
            strokeDasharray={isSelected ? undefined : '2 5'}
          />
        );
      })}
      <Path
        d={PIN_PATH}
        fillRule="evenodd"
        fill={isSet ? colors.primary : colors.surfaceRaised}
        stroke={isSet ? colors.primary : colors.border}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
