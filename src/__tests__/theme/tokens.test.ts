import { darkColors, lightColors } from '@/theme/tokens';

const TONES = ['accent', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...['text', 'textSecondary', ...TONES].flatMap(role => [
    [role, 'background'],
    [role, 'surface'],
    [role, 'surfaceMuted'],
  ]),
  ...TONES.flatMap(tone => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['onAccent', 'accent'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colors) {
  const values = colors.map(color => computeLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour has a contrast of at least 4.5', (_name, palette) => {
  const failingPairs = TEXT_PAIRS.filter(
    pair => computeContrast(pair.map(role => palette[role])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
