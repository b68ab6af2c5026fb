import {
  type Box,
  type Label,
  type Point,
  projectCoordinates,
  type Scene,
  toFramePixels,
} from '@mobility/dev-city-map';
import type { Coordinates } from '@mobility/domain';

const POLYLINE_CLEARANCE_PIXELS = 4;
const MARKER_CLEARANCE_PIXELS = 14;
const MAX_INTERCITY_ZOOM = 8;

interface MapOverlays {
  polylines?: { points: Coordinates[] }[];
  /** In projected metres. */
  markerPoints?: Point[];
  isTrafficVisible?: boolean;
}

/** Applies the separating axis test on x, y and the segment's normal. */
function isSegmentNearBox(from: Point, to: Point, box: Box, clearancePixels: number): boolean {
  const halfWidth = (box.maxX - box.minX) / 2 + clearancePixels;
  const halfHeight = (box.maxY - box.minY) / 2 + clearancePixels;
  const halfSegment = { x: (to.x - from.x) / 2, y: (to.y - from.y) / 2 };
  const offsetX = from.x + halfSegment.x - (box.minX + box.maxX) / 2;
  const offsetY = from.y + halfSegment.y - (box.minY + box.maxY) / 2;
  return (
    Math.abs(offsetX) <= halfWidth + Math.abs(halfSegment.x) &&
    Math.abs(offsetY) <= halfHeight + Math.abs(halfSegment.y) &&
    Math.abs(offsetX * halfSegment.y - offsetY * halfSegment.x) <=
      halfWidth * Math.abs(halfSegment.y) + halfHeight * Math.abs(halfSegment.x)
  );
}

function isLabelNearLine({ boxes }: Label, line: Point[], clearancePixels: number): boolean {
  return line.some((from, index) =>
    boxes.some((box) => isSegmentNearBox(from, line[index + 1] ?? from, box, clearancePixels)),
  );
}

/** Omits the labels that a polyline, a marker or the traffic layer would make illegible. */
export function selectVisibleLabels(
  { frame, labels }: Pick<Scene, 'frame' | 'labels'>,
  { polylines = [], markerPoints = [], isTrafficVisible = false }: MapOverlays,
): Label[] {
  const lines = polylines.map(({ points }) =>
    points.map((point) => toFramePixels(projectCoordinates(point), frame)),
  );
  const markers = markerPoints.map((point) => toFramePixels(point, frame));

  function isLabelCovered(label: Label): boolean {
    return (
      lines.some((line) => isLabelNearLine(label, line, POLYLINE_CLEARANCE_PIXELS)) ||
      markers.some((marker) => isLabelNearLine(label, [marker], MARKER_CLEARANCE_PIXELS))
    );
  }

  return labels.filter((label) => {
    if (label.kind === 'road' && isTrafficVisible) {
      return false;
    }
    // Towns stay, because they name the ends of an intercity route.
    const isIntercityTown = label.kind === 'town' && frame.zoom <= MAX_INTERCITY_ZOOM;
    return isIntercityTown || !isLabelCovered(label);
  });
}
