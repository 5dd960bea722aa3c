import { hex as getContrastRatio } from 'wcag-contrast';
import { COLORS, TONES } from '../theme';

const TEXT_COLORS = ['text', 'secondary', 'primary', 'success', 'warning', 'danger', 'accent'];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => [
    [color, 'page'],
    [color, 'surface'],
  ]),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onHero', 'heroEnd'],
  ['onHeroSecondary', 'heroEnd'],
  ['heroStart', 'heroButton'],
];

const GRAPHIC_PAIRS = [
  ['fieldBorder', 'surface'],
  ['chart', 'surface'],
];

describe.each(Object.entries(COLORS))('the %s theme', (scheme, colors) => {
  test.each(TEXT_PAIRS)(
    '%s text on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(GRAPHIC_PAIRS)('%s on %s has a contrast of at least 3', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
