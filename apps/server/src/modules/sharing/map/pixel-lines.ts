import { RADIANS_PER_DEGREE } from '@mobility/domain';
import { range } from 'es-toolkit';
import type { Pixel } from './map-viewport.ts';

interface LineSample extends Pixel {
  /** The line's slope, clockwise in [-90, 90]. */
  angleDegrees: number;
}

function calculateLength(from: Pixel, to: Pixel): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function interpolatePixel(from: Pixel, to: Pixel, fraction: number): Pixel {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function formatPixel({ x, y }: Pixel): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

/** Returns SVG path data for `line`, with its corners rounded within `cornerRadius` pixels. */
export function formatPathData(line: Pixel[], cornerRadius: number): string {
  function formatCornerEnd(corner: Pixel, neighbor: Pixel): string {
    const fraction = Math.min(0.5, cornerRadius / calculateLength(corner, neighbor));
    return formatPixel(interpolatePixel(corner, neighbor, fraction));
  }

  const commands = line.map((point, index) => {
    const previous = line[index - 1];
    const next = line[index + 1];
    if (!previous) {
      return `M${formatPixel(point)}`;
    }
    if (!next) {
      return `L${formatPixel(point)}`;
    }
    return `L${formatCornerEnd(point, previous)}Q${formatPixel(point)} ${formatCornerEnd(point, next)}`;
  });
  return commands.join('');
}

export function sampleLine(line: Pixel[], spacingPixels: number): LineSample[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1] ?? from;
    const length = calculateLength(from, to);
    const angleDegrees = Math.atan((to.y - from.y) / (to.x - from.x)) / RADIANS_PER_DEGREE;
    return range(0, length, spacingPixels).map((offset) => ({
      ...interpolatePixel(from, to, offset / length),
      angleDegrees,
    }));
  });
}
