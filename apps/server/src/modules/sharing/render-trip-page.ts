import { join } from 'node:path';
import type { Language } from '@mobility/domain';
import { Eta } from 'eta';
import type { ServerContext } from '../../server-context.ts';
import type { OrderWithParties } from '../orders/present-order.ts';
import { getTripProgress } from './get-trip-progress.ts';
import { createTripMap } from './map/create-trip-map.ts';
import { PAGE_TEXTS } from './page-texts.ts';
import { presentSharedTrip } from './present-shared-trip.ts';

const eta = new Eta({ views: join(import.meta.dirname, 'templates'), cache: true });

export async function renderTripPage(
  context: ServerContext,
  order: OrderWithParties,
  language: Language,
): Promise<string> {
  const text = PAGE_TEXTS[language];
  const progress = await getTripProgress(context, order);
  const trip = presentSharedTrip({ order, ...progress, now: context.clock.getTime() }, text);
  const map = trip.isOpen ? await createTripMap(context.db, order, progress, language) : null;
  return eta.render('trip', { language, text, trip, map });
}

export function renderNotFoundPage(language: Language): string {
  return eta.render('not-found', { language, text: PAGE_TEXTS[language] });
}
