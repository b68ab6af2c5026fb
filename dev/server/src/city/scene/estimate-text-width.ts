import { LABEL_METRICS, type LabelKind } from '@mobility/dev-city-map';

/** Upper estimates of Inter's mean advance width, as fractions of the font size. */
const MIXED_CASE_GLYPH_WIDTH = 0.58;
const UPPER_CASE_GLYPH_WIDTH = 0.7;

export function estimateTextWidth(text: string, kind: LabelKind): number {
  const { fontSize, letterSpacing } = LABEL_METRICS[kind];
  const glyphWidth = text === text.toUpperCase() ? UPPER_CASE_GLYPH_WIDTH : MIXED_CASE_GLYPH_WIDTH;
  return text.length * (fontSize * glyphWidth + letterSpacing);
}
