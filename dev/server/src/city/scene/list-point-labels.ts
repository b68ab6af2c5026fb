import {
  type Frame,
  type Label,
  LABEL_METRICS,
  type LabelKind,
  LANDMARK_ICON_SIZE,
  toFramePixels,
} from '@mobility/dev-city-map';
import type { Language } from '@mobility/domain';
import { getBounds } from '../geometry/planar.ts';
import type { Landmark } from '../sources/city-source.ts';
import { estimateTextWidth } from './estimate-text-width.ts';

const MAX_LINE_LENGTH = 18;
const ICON_GAP_PIXELS = 3;

interface LabelRule {
  kind: LabelKind;
  minZoom: number;
  maxZoom?: number;
}

const DEFAULT_RULE: LabelRule = { kind: 'landmark', minZoom: 14.8 };
const RULES_BY_CATEGORY: Record<string, LabelRule> = {
  town: { kind: 'town', minZoom: 0, maxZoom: 11 },
  mountain: { kind: 'mountain', minZoom: 9 },
  neighbourhood: { kind: 'district', minZoom: 10.5, maxZoom: 15.5 },
  airport: { kind: 'landmark', minZoom: 9 },
  landmark: { kind: 'landmark', minZoom: 12 },
  railway_station: { kind: 'landmark', minZoom: 12.5 },
  worship: { kind: 'landmark', minZoom: 13 },
  park: { kind: 'landmark', minZoom: 13 },
  sport: { kind: 'landmark', minZoom: 13.5 },
  market: { kind: 'landmark', minZoom: 13.5 },
  mall: { kind: 'landmark', minZoom: 13.5 },
};

function wrapText(text: string): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.length + word.length < MAX_LINE_LENGTH) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** Centres the text on the point, or below the icon of a landmark or a town. */
function createLabel(
  { category, name, point }: Landmark,
  kind: LabelKind,
  frame: Frame,
  language: Language,
): Label {
  const anchor = toFramePixels(point, frame);
  const lines = wrapText(kind === 'district' ? name[language].toUpperCase() : name[language]);
  const halfWidth = Math.max(...lines.map((line) => estimateTextWidth(line, kind))) / 2;
  const halfHeight = (lines.length * LABEL_METRICS[kind].lineHeight) / 2;
  const icon = kind === 'landmark' || kind === 'town' ? { ...anchor, category } : undefined;
  const y = icon ? anchor.y + LANDMARK_ICON_SIZE / 2 + ICON_GAP_PIXELS + halfHeight : anchor.y;
  const corners = [
    { x: anchor.x - halfWidth, y: y - halfHeight },
    { x: anchor.x + halfWidth, y: y + halfHeight },
  ];
  const boxes = [getBounds(corners), getBounds([anchor], LANDMARK_ICON_SIZE / 2)];
  return { kind, lines, x: anchor.x, y, rotationDegrees: 0, boxes, icon };
}

export function listPointLabels(landmarks: Landmark[], frame: Frame, language: Language): Label[] {
  return landmarks.flatMap((landmark) => {
    const rule = RULES_BY_CATEGORY[landmark.category] ?? DEFAULT_RULE;
    const isVisible = frame.zoom >= rule.minZoom && frame.zoom < (rule.maxZoom ?? Infinity);
    return isVisible ? [createLabel(landmark, rule.kind, frame, language)] : [];
  });
}
