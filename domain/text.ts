/** Characters that Unicode does not decompose, and the plainer form that people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const ACCENTED_LATIN_LETTER = /([a-z])[\u0300-\u036f]+/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

/**
 * Removes differences of case, character width, Latin accents and spacing. Marks on other scripts
 * are recomposed and kept, because they make a different letter: カ is not ガ, and и is not й.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character)
    .replace(ACCENTED_LATIN_LETTER, '$1')
    .replace(IRREGULAR_WHITESPACE, ' ')
    .normalize('NFC');
}

/** The form in which search queries and whole titles are compared. */
export function normalizeText(text: string): string {
  return foldText(text).trim();
}

function getFoldedLength(text: string, end: number): number {
  return foldText(text.slice(0, end)).length;
}

/** Returns the length of the longest prefix of `text` that folds to at most `foldedLength`. */
function findPrefixLength(text: string, foldedLength: number): number {
  // Folding keeps the length of most text, which makes the search below unnecessary.
  const isAligned = (end: number): boolean => getFoldedLength(text, end) === end;
  if (isAligned(foldedLength) && isAligned(foldedLength + 1)) return foldedLength;

  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getFoldedLength(text, middle) <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Maps a range of `foldText(text)` to the range of whole characters of `text` that produced it. */
export function findSourceRange(
  text: string,
  foldedStart: number,
  foldedEnd: number,
): [start: number, end: number] {
  const lastCharacterIndex = findPrefixLength(text, foldedEnd - 1);
  const end = findPrefixLength(text, getFoldedLength(text, lastCharacterIndex + 1));
  return [findPrefixLength(text, foldedStart), end];
}
