import { PALETTES } from '../../styles/palettes';
import { THEMES } from '../../styles/themes';

const SURFACES = ['background', 'surface', 'surfaceVariant', 'raised'];
const on = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const TEXT = [
  ...on(['onSurface', 'onSurfaceVariant', 'primary', 'error'], SURFACES),
  ...on(['onPrimary'], ['primary', 'primaryPressed']),
  // A filled pill or day turns to surface while it is pressed.
  ...on(['onPrimaryContainer'], ['primaryContainer', 'surface']),
  ...on(['onHeader'], ['header', 'headerPressed']),
  // Android paints selected text's highlight solid.
  ['onSurface', 'primaryContainer'],
  ['onErrorContainer', 'errorContainer'],
  ...on(['onNotice'], ['notice', 'surfaceVariant']),
  ['onPaid', 'paid'],
  ['onPartial', 'partial'],
  ['onUnpaid', 'unpaid'],
  ['onReturned', 'returned'],
];

/** Icons, controls' outlines and focus rings. */
const SHAPES = [
  ...on(['outline'], SURFACES),
  ['primary', 'primaryContainer'],
  ...on(['outline', 'onSurfaceVariant'], ['notice']),
];

const DECORATION = ['outlineVariant', 'scrim'];

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test("the formula gives WCAG's reference values", () => {
  expect([contrast('#000000', '#FFFFFF'), contrast('#767676', '#FFFFFF')]).toEqual([
    21,
    expect.closeTo(4.54, 2),
  ]);
});

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const palette = PALETTES[scheme];
  const below = (least, pairs) =>
    pairs
      .map(([ink, ground]) => [ink, ground, contrast(palette[ink], palette[ground])])
      .filter(([, , ratio]) => ratio < least);

  test('gives all text 7:1', () => expect(below(7, TEXT)).toEqual([]));
  test('gives icons, outlines and focus rings 3:1', () => expect(below(3, SHAPES)).toEqual([]));

  test('has no colour that is missing from the pairs above', () => {
    expect(new Set([...TEXT, ...SHAPES, DECORATION].flat())).toEqual(new Set(Object.keys(palette)));
  });

  test("leaves none of Paper's or the navigator's own colours", () => {
    const { colors, navigation } = THEMES[scheme];
    const { elevation, ...roles } = colors;
    const ours = ['transparent', ...Object.values(PALETTES).flatMap(Object.values)];
    expect(
      [roles, elevation, navigation.colors].flatMap(Object.values).filter((color) => !ours.includes(color)),
    ).toEqual([]);
  });
});

test('in the dark, a higher surface is a lighter one', () => {
  const levels = ['background', 'surface', 'raised'].map((role) => luminance(PALETTES.dark[role]));
  expect(levels).toEqual([...levels].sort((a, b) => a - b));
});
