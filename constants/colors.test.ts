import { DARK_COLORS, LIGHT_COLORS } from './colors';

function parseColor(hex) {
  const [red, green, blue, alpha = 1] = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Composites `layers`, given from bottom to top, and returns their WCAG relative luminance. */
function getLuminance(layers) {
  let result = [0, 0, 0];
  for (const { channels, alpha } of layers.map(parseColor)) {
    result = result.map((below, index) => channels[index] * alpha + below * (1 - alpha));
  }
  const [red, green, blue] = result.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors, foreground, backgroundLayers) {
  const luminances = [[foreground], backgroundLayers].map((names) =>
    getLuminance(names.map((name) => colors[name])),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BASES = ['backgroundStart', 'backgroundEnd', 'surfaceRaised'];
const PLAIN_BACKGROUNDS = BASES.flatMap((base) => [[base], [base, 'surface']]);
const TINTED_BACKGROUNDS = ['backgroundStart', 'backgroundEnd'].map((base) => [
  base,
  'surface',
  'surfaceTint',
]);

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((layers) => [foreground, layers]));
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_theme, colors) => {
  test.each([
    ...createPairs(['text', 'textSecondary', 'danger', 'warning'], PLAIN_BACKGROUNDS),
    ...createPairs(['text', 'textSecondary'], TINTED_BACKGROUNDS),
    ...createPairs(['onPrimary'], [['primary'], ['danger']]),
  ])('%s text on %j has a contrast of at least 4.5', (foreground, layers) => {
    expect(getContrast(colors, foreground, layers)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(createPairs(['primary', 'starOutline'], PLAIN_BACKGROUNDS))(
    'the %s stroke on %j has a contrast of at least 3',
    (foreground, layers) => {
      expect(getContrast(colors, foreground, layers)).toBeGreaterThanOrEqual(3);
    },
  );
});
