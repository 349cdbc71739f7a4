import { darkColors, lightColors, tones, type ColorName } from '../colors';

type Pair = [foreground: ColorName, background: ColorName];

const SURFACES = ['background', 'surface', 'surfaceRaised'] as const;
const TEXT_COLORS = ['text', 'textMuted', 'primary', 'success', 'warning', 'danger'] as const;

const TEXT_PAIRS: Pair[] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface): Pair => [text, surface])),
  ...Object.values(tones).map(({ foreground, background }): Pair => [foreground, background]),
  ['text', 'control'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onHero', 'hero'],
  ['onHero', 'heroWave'],
  ['onHeroMuted', 'hero'],
  ['onHeroMuted', 'heroWave'],
];

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function computeContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s colors', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('give %s text on %s a contrast of 4.5', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(SURFACES)("give a field's outline on %s a contrast of 3", (surface) => {
    expect(computeContrast(colors.inputBorder, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
