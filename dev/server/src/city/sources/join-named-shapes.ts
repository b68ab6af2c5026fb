import type { LocalizedText } from '@mobility/domain';
import { groupBy, isEqual } from 'es-toolkit';
import type { Shape } from './city-source.ts';

export interface NamedShape extends Shape {
  name: LocalizedText;
}

function isNamed(shape: Shape): shape is NamedShape {
  return shape.name !== null;
}

function joinConsecutiveShapes(shapes: NamedShape[]): NamedShape[] {
  const translatedName = shapes.find(({ name }) => name.en !== name.mn)?.name;
  let chains: NamedShape[] = [];
  for (const { layer, name, points } of shapes) {
    const previous = chains.find((chain) => isEqual(chain.points.at(-1), points[0]));
    const next = chains.find(
      (chain) => chain !== previous && isEqual(chain.points[0], points.at(-1)),
    );
    const pointsBefore = previous?.points.slice(0, -1) ?? [];
    const pointsAfter = next?.points.slice(1) ?? [];
    chains = chains.filter((chain) => chain !== previous && chain !== next);
    chains.push({
      layer,
      name: translatedName ?? name,
      points: [...pointsBefore, ...points, ...pointsAfter],
    });
  }
  return chains;
}

/**
 * Returns the shapes that have a name, with consecutive ones joined. OpenStreetMap splits a street
 * into ways that are too short for a label, and only some of them have the English name.
 */
export function joinNamedShapes(shapes: Shape[]): NamedShape[] {
  const groups = groupBy(shapes.filter(isNamed), ({ layer, name }) => `${layer}:${name.mn}`);
  return Object.values(groups).flatMap(joinConsecutiveShapes);
}
