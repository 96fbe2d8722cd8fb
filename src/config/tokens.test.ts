import { themes, typeScale } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const below = (least, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => !(contrast(ink, ground) >= least))
      .map((ground) => `${ink} on ${ground}: ${contrast(ink, ground).toFixed(2)}`),
  );

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(below(4.5, ['#767676', '#777777'], ['#ffffff'])).toEqual(['#777777 on #ffffff: 4.48']);
});

describe.each(Object.values(themes))('the $scheme theme', ({ colors: c, hues }) => {
  const tints = Object.values(hues);
  const surfaces = [c.page, c.card];

  test('text has a contrast of 4.5 on every ground that it is set on', () => {
    expect([
      ...below(
        4.5,
        [c.text, c.secondary],
        [...surfaces, c.inset, ...tints.map(({ wash }) => wash)],
      ),
      ...below(4.5, [c.link, c.placeholder], [...surfaces, hues.blue.wash]),
      ...tints.flatMap(({ ink, wash }) => below(4.5, [ink], [...surfaces, wash])),
      ...below(4.5, [c.onBrand, c.onBrandSoft, c.accent], [c.brand, c.brandBright]),
      ...below(4.5, [c.onBrand], [c.action, c.danger]),
      ...below(4.5, [c.onAccent], [c.accent, c.silver, c.bronze]),
    ]).toEqual([]);
  });

  test('icons and the outlines of inputs have a contrast of 3', () => {
    expect([
      ...tints.flatMap(({ solid, wash }) => below(3, [solid], [...surfaces, wash])),
      ...below(3, [c.outline], surfaces),
    ]).toEqual([]);
  });
});

test('no text is smaller than 12', () => {
  expect(Object.values(typeScale).filter(({ fontSize }) => fontSize < 12)).toEqual([]);
});
