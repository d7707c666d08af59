import { DARK_COLORS, LIGHT_COLORS, type ColorName, type Colors } from './colors';

/** Maps each background to the colours that components draw on it. */
type ColorUsage = Partial<Record<ColorName, ColorName[]>>;

/** WCAG 2.2, success criteria 1.4.3 and 1.4.11. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_USAGE: ColorUsage = {
  background: ['text', 'textSecondary', 'primary', 'danger'],
  card: ['text', 'textSecondary', 'primary', 'accent', 'neutral', 'danger'],
  primary: ['onPrimary'],
  primaryTint: ['primary'],
  accentTint: ['accent'],
  warningTint: ['warning'],
  neutralTint: ['neutral'],
  dangerTint: ['danger'],
  heroStart: ['onHero', 'onHeroSecondary'],
  heroEnd: ['onHero', 'onHeroSecondary'],
  subduedHeroStart: ['onHero', 'onHeroSecondary'],
  subduedHeroEnd: ['onHero', 'onHeroSecondary'],
  onHero: ['heroStart'],
  toast: ['onHero', 'onHeroLink'],
};

const GRAPHIC_USAGE: ColorUsage = {
  card: ['inputBorder', 'temperatureLine'],
  neutralTint: ['primary', 'accent', 'danger'],
  heroEnd: ['onHeroAccent'],
  onHero: ['heroEnd'],
};

function listPairs(usage: ColorUsage) {
  return Object.entries(usage).flatMap(([background, foregrounds]) =>
    foregrounds.map((foreground) => ({ foreground, background: background as ColorName })),
  );
}

/** Parses `#RRGGBB` or `#RRGGBBAA` into channels from 0 to 1. */
function parseColor(color: string) {
  return (color.match(/\w\w/g) ?? []).map((digits) => parseInt(digits, 16) / 255);
}

function blendColors(overlay: number[], background: number[]) {
  const alpha = overlay[3] ?? 1;
  return background.map((channel, index) => alpha * (overlay[index] ?? 0) + (1 - alpha) * channel);
}

function calculateLuminance(channels: number[]) {
  const [red = 0, green = 0, blue = 0] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: number[], background: number[]) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function calculatePairContrast(colors: Colors, foreground: ColorName, background: ColorName) {
  return calculateContrast(parseColor(colors[foreground]), parseColor(colors[background]));
}

describe('calculateContrast', () => {
  it.each([
    { color: '#000000', expectedContrast: 21 },
    { color: '#767676', expectedContrast: 4.54 },
  ])('returns $expectedContrast for $color on white', ({ color, expectedContrast }) => {
    const contrast = calculateContrast(parseColor(color), parseColor('#FFFFFF'));

    expect(contrast).toBeCloseTo(expectedContrast);
  });
});

describe.each([
  { themeName: 'light', colors: LIGHT_COLORS },
  { themeName: 'dark', colors: DARK_COLORS },
])('the $themeName theme', ({ colors }) => {
  it.each(listPairs(TEXT_USAGE))(
    'has 4.5:1 for text in $foreground on $background',
    ({ foreground, background }) => {
      const contrast = calculatePairContrast(colors, foreground, background);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(['heroEnd', 'subduedHeroEnd'] as const)(
    'has 4.5:1 for the label of a translucent hero button on %s',
    (background) => {
      const fill = blendColors(parseColor(colors.heroOverlay), parseColor(colors[background]));

      const contrast = calculateContrast(parseColor(colors.onHero), fill);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(listPairs(GRAPHIC_USAGE))(
    'has 3:1 for a graphic in $foreground on $background',
    ({ foreground, background }) => {
      const contrast = calculatePairContrast(colors, foreground, background);

      expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
