import { dark, light } from '../palettes';

function luminance(hex: string): number {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(level =>
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(pair: string[]): number {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

// axe cannot judge text that lies on the gradient, so the tokens are checked here.
test.each([
  ['light', light],
  ['dark', dark],
])('all %s text meets WCAG AA on every ground it is used on', (_, palette) => {
  const {
    wash,
    solid,
    selected,
    track,
    text,
    secondary,
    accent,
    danger,
    tints,
  } = palette;
  const inks = [
    text,
    secondary,
    accent,
    danger,
    ...Object.values(tints).map(tint => tint.ink),
  ];
  const pairs = [
    ...[...wash, solid, selected].flatMap(ground =>
      inks.map(ink => [ink, ground]),
    ),
    ...Object.values(tints).flatMap(({ ink, fill }) => [
      [ink, fill],
      [accent, fill],
    ]),
    [secondary, track],
    [text, palette.raised],
    [palette.onPrimary, palette.primary],
    [palette.onPrimary, danger],
  ];
  expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
});
