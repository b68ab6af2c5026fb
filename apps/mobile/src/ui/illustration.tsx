import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ILLUSTRATION_ASSETS } from './illustration-assets.ts';

export type IllustrationName = keyof typeof ILLUSTRATION_ASSETS;

const DEFAULT_ASPECT_RATIO = 2;
const ASPECT_RATIOS: Partial<Record<IllustrationName, number>> = {
  cityHero: 390 / 340,
  meander: 440 / 20,
  vehicleMarker: 32 / 56,
};

interface IllustrationProps {
  name: IllustrationName;
  width: number | '100%';
}

/** Decorative artwork, hidden from screen readers. The height follows from `width`. */
export function Illustration({ name, width }: IllustrationProps): ReactElement {
  const aspectRatio = ASPECT_RATIOS[name] ?? DEFAULT_ASPECT_RATIO;
  return (
    <Image
      source={ILLUSTRATION_ASSETS[name]}
      contentFit="contain"
      accessible={false}
      alt=""
      style={{ width, aspectRatio }}
    />
  );
}
