import type { SavedPlace } from '@mobility/domain';
import type { GeneratedAlways } from 'kysely';

export interface PlaceTables {
  places: {
    id: string;
    category: string;
    nameMn: string;
    nameEn: string;
    lat: number;
    lng: number;
    district: string;
    keyMn: string;
    keyEn: string;
    searchTerms: string;
  };
  placeWords: { word: string };
  savedPlaces: SavedPlace & { userId: string; sequence: GeneratedAlways<number> };
}
