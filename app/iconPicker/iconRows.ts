import { ICON_CATEGORIES, type ItemIcon } from '@/constants/icons';

export type IconRow =
  | { type: 'section'; key: string; category: string }
  | { type: 'icons'; key: string; icons: ItemIcon[] };

/** Groups `icons` by category, in lines of at most `columnCount`. */
export function buildIconRows(icons: readonly ItemIcon[], columnCount: number): IconRow[] {
  const rows: IconRow[] = [];
  for (const category of ICON_CATEGORIES) {
    const categoryIcons = icons.filter((icon) => icon.category === category);
    if (categoryIcons.length > 0) rows.push({ type: 'section', key: category, category });
    for (let start = 0; start < categoryIcons.length; start += columnCount) {
      const lineIcons = categoryIcons.slice(start, start + columnCount);
      rows.push({ type: 'icons', key: `${category}/${start}`, icons: lineIcons });
    }
  }
  return rows;
}
