import type { CheckItem } from '@/domain/item';

/** The accessibility label of an item: its title, then the marks that are shown without words. */
export function describeItem({ title, starred, colorMark }: CheckItem): string {
  return [title, starred && 'starred', colorMark && `${colorMark} mark`].filter(Boolean).join(', ');
}
