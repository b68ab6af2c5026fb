import { COLORS, type ColorToken } from './tokens.ts';
import { type ColorPair, TONES } from './tones.ts';

function createPairs(foreground: ColorToken, backgrounds: ColorToken[]): ColorPair[] {
  return backgrounds.map((background) => ({ foreground, background }));
}

const CARD_BACKGROUNDS: ColorToken[] = [
  'background',
  'surface',
  'accentSurface',
  'successSurface',
  'warningSurface',
  'dangerSurface',
  'bonusSurface',
];

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...createPairs('textPrimary', [...CARD_BACKGROUNDS, 'raised']),
  ...createPairs('textSecondary', [...CARD_BACKGROUNDS, 'border']),
  ...createPairs('accent', ['background', 'surface']),
  ...createPairs('success', ['background', 'surface', 'accentSurface']),
  ...createPairs('warning', ['background', 'surface']),
  ...createPairs('danger', ['background', 'surface']),
  ...createPairs('onPrimary', ['primaryDark']),
  ...createPairs('onOfflineBar', ['offlineBar']),
  ...createPairs('onPlate', ['plate']),
];

const CONTROL_PAIRS = [
  ...createPairs('outline', ['background', 'surface']),
  ...createPairs('primary', ['background']),
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function calculateLuminance(color: string): number {
  function readLinearChannel(offset: number): number {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * readLinearChannel(1) + 0.7152 * readLinearChannel(3) + 0.0722 * readLinearChannel(5)
  );
}

function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('WCAG AA contrast in the %s scheme', (colorScheme) => {
  function findPairsBelow(minContrast: number, pairs: ColorPair[]): ColorPair[] {
    const colors = COLORS[colorScheme];
    return pairs.filter(
      ({ foreground, background }) =>
        calculateContrast(colors[foreground], colors[background]) < minContrast,
    );
  }

  it('is at least 4.5 for text', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  it('is at least 3 for the shapes of controls', () => {
    expect(findPairsBelow(3, CONTROL_PAIRS)).toEqual([]);
  });
});
