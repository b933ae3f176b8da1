import { PALETTES } from './tokens';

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

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test('the contrast formula gives the values that WCAG publishes', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each(Object.entries(PALETTES))('all %s text has a contrast of 4.5:1 on its grounds', (_, palette) => {
  const tones = Object.values(palette.tones);
  const greys = [palette.text, palette.body, palette.muted];
  const grounds = [palette.page, palette.card, palette.inset, ...palette.headerGradient];
  const used = [
    ...pairs(greys, [...grounds, ...palette.signInGradient]),
    ...pairs([palette.tones.blue.text, palette.tones.red.text], palette.signInGradient),
    ...tones.flatMap((tone) => [
      ...pairs([tone.text], [...grounds, tone.tint]),
      ...pairs(greys, [tone.tint]),
      [palette.onSolid, tone.solid],
    ]),
  ];
  expect(used.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
