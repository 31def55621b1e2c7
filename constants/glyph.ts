import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type Glyph = keyof typeof MaterialCommunityIcons.glyphMap;
