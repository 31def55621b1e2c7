import { DEFAULT_ICON_ID } from '@/domain/item';
import { normalizeText } from '@/domain/text';

import type { Glyph } from './glyph';
import { ICON_CATALOG } from './iconCatalog';

export interface ItemIcon {
  id: string;
  glyph: Glyph;
  name: string;
  category: string;
  keywords: string[];
}

export const ICON_CATEGORIES = Object.keys(ICON_CATALOG);

export const ITEM_ICONS: readonly ItemIcon[] = Object.entries(ICON_CATALOG).flatMap(
  ([category, rows]) =>
    rows.map(([id, glyph, name, keywords]) => ({
      id,
      glyph,
      name,
      category,
      keywords: keywords.split(', '),
    })),
);

const iconsById = new Map(ITEM_ICONS.map((icon) => [icon.id, icon]));
const searchIndex = ITEM_ICONS.map((icon) => ({
  icon,
  text: normalizeText([icon.name, icon.category, ...icon.keywords].join(' | ')),
}));

/** Returns the default icon for an unknown `iconId`. */
export function getItemIcon(iconId: string): ItemIcon {
  const icon = iconsById.get(iconId) ?? iconsById.get(DEFAULT_ICON_ID);
  if (!icon) throw new Error(`ICON_CATALOG has no row for DEFAULT_ICON_ID "${DEFAULT_ICON_ID}".`);
  return icon;
}

/** Keeps the icons whose name, category or a keyword contains `query`. */
export function filterIcons(query: string): ItemIcon[] {
  const normalizedQuery = normalizeText(query);
  return searchIndex.filter(({ text }) => text.includes(normalizedQuery)).map(({ icon }) => icon);
}
