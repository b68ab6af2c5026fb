import type { ColorToken } from './tokens.ts';

export interface ColorPair {
  background: ColorToken;
  foreground: ColorToken;
}

/** The background and foreground pairs of cards, chips, badges and banners. */
export const TONES = {
  plain: { background: 'background', foreground: 'textPrimary' },
  neutral: { background: 'surface', foreground: 'textPrimary' },
  muted: { background: 'surface', foreground: 'textSecondary' },
  accent: { background: 'accentSurface', foreground: 'accent' },
  success: { background: 'successSurface', foreground: 'success' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  bonus: { background: 'bonusSurface', foreground: 'bonusText' },
  bonusSolid: { background: 'bonus', foreground: 'onBonus' },
  successSolid: { background: 'success', foreground: 'onInverse' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  destructive: { background: 'destructive', foreground: 'onPrimary' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;
