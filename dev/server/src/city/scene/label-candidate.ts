import { type Label, LABEL_METRICS, type LabelKind } from '@mobility/dev-city-map';
import type { BBox } from 'rbush';

/** Upper estimates of Inter's mean advance width, as fractions of the font size. */
const MIXED_CASE_GLYPH_WIDTH = 0.58;
const UPPER_CASE_GLYPH_WIDTH = 0.7;

export interface LabelCandidate {
  label: Label;
  /** The area that the label occupies, in the frame's pixels. */
  boxes: BBox[];
}

export function estimateTextWidth(text: string, kind: LabelKind): number {
  const { fontSize, letterSpacing } = LABEL_METRICS[kind];
  const glyphWidth = text === text.toUpperCase() ? UPPER_CASE_GLYPH_WIDTH : MIXED_CASE_GLYPH_WIDTH;
  return text.length * (fontSize * glyphWidth + letterSpacing);
}
