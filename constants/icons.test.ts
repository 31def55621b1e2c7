import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { filterIcons, getItemIcon, ITEM_ICONS } from './icons';

test.each(['id', 'glyph', 'name'])('there are 200 icons, each with its own %s', (field) => {
  expect(ITEM_ICONS).toHaveLength(200);
  expect(new Set(ITEM_ICONS.map((icon) => icon[field])).size).toBe(200);
});

test('the glyphs are 200 different characters of the font', () => {
  const codePoints = ITEM_ICONS.map(({ glyph }) => glyphMap[glyph]).filter(Boolean);
  expect(new Set(codePoints).size).toBe(200);
});

test('the outline style is used wherever the font has one', () => {
  expect(ITEM_ICONS.filter(({ glyph }) => `${glyph}-outline` in glyphMap)).toEqual([]);
});

test.each(['rubbish', 'trash', ' GARBAGE ', 'ｂｉｎ'])('"%s" finds the bin', (query) => {
  expect(filterIcons(query).map(({ id }) => id)).toContain('bin');
});

test('an unknown id gives the default icon', () => {
  expect(getItemIcon('constructor').id).toBe('tick');
});
