import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useColors } from '@/components/theme';
import type { ColorName } from '@/constants/colors';
import type { Glyph } from '@/constants/glyph';

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ glyph, size = 24, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={glyph} size={size} color={colors[color]} />;
}
