import type { CheckItem, TimingType } from './item';
import { findSourceRange, foldText, normalizeText } from './text';

const EXCERPT_LEAD_LENGTH = 18;
const EXCERPT_TAIL_LENGTH = 60;

interface SearchText {
  title: string;
  memo: string;
}

export interface MemoExcerpt {
  before: string;
  match: string;
  after: string;
}

// Items are immutable, so the entry of an item object never becomes stale.
const searchTextByItem = new WeakMap<CheckItem, SearchText>();

/** Returns the normalized title and memo of `item`, computing them on first use. */
export function getSearchText(item: CheckItem): SearchText {
  let searchText = searchTextByItem.get(item);
  if (!searchText) {
    searchText = { title: normalizeText(item.title), memo: foldText(item.memo) };
    searchTextByItem.set(item, searchText);
  }
  return searchText;
}

/** Keeps the items of `timingType` (`null` for all) whose title or memo contains `query`. */
export function filterItems(
  items: readonly CheckItem[],
  query: string,
  timingType: TimingType | null,
): CheckItem[] {
  const normalizedQuery = normalizeText(query);
  return items.filter((item) => {
    if (timingType !== null && item.timingType !== timingType) return false;
    if (normalizedQuery === '') return true;
    const { title, memo } = getSearchText(item);
    return title.includes(normalizedQuery) || memo.includes(normalizedQuery);
  });
}

function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Keeps the end of `text`, from the start of a word if the text has spaces. */
function shortenLead(text: string): string {
  const characters = [...toSingleLine(text)];
  if (characters.length <= EXCERPT_LEAD_LENGTH) return characters.join('');
  const lead = characters.slice(-EXCERPT_LEAD_LENGTH).join('');
  return `…${lead.slice(lead.indexOf(' ') + 1)}`;
}

/** Returns the part of the memo that matches `query`, or `null` unless only the memo matches. */
export function findMemoExcerpt(item: CheckItem, query: string): MemoExcerpt | null {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return null;
  const { title, memo } = getSearchText(item);
  const matchIndex = memo.indexOf(normalizedQuery);
  if (matchIndex === -1 || title.includes(normalizedQuery)) return null;

  const [start, end] = findSourceRange(item.memo, matchIndex, matchIndex + normalizedQuery.length);
  const tail = [...item.memo.slice(end)];
  return {
    before: shortenLead(item.memo.slice(0, start)),
    match: toSingleLine(item.memo.slice(start, end)),
    after: toSingleLine(tail.slice(0, EXCERPT_TAIL_LENGTH).join('')),
  };
}
