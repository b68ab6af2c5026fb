import { createContext } from 'react';
import type { LongitudeRange } from '../../adapters/map/resolve-viewport.ts';

/** The longitudes that the camera of the enclosing `ScreenMap` displays between its side margins. */
export const LongitudeRangeContext = createContext<LongitudeRange>({ west: -180, east: 180 });
