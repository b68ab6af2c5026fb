import type { Catalog } from '@mobility/domain';
import {
  buildEstimate,
  buildOrder,
  buildTariff,
  NARANTUUL_MARKET,
  STATE_DEPARTMENT_STORE,
} from '@mobility/domain/test';
import { act, screen, userEvent } from '@testing-library/react-native';
import { advanceTime, renderApp, type RenderOptions } from '../../../../test/render-app.tsx';
import type { RouteParams } from '../../../navigation/routes.ts';
import { type BookingDraft, draftChanged } from '../../../state/booking-draft-slice.ts';

const CATALOG: Catalog = {
  tariffs: [buildTariff({ service: 'service', variant: 'towing' })],
  serviceTypes: [
    { id: 'car-wash', name: { en: 'Car wash', mn: 'Машин угаалга' } },
    { id: 'towing', name: { en: 'Towing', mn: 'Машин ачилт' } },
  ],
  cities: [
    {
      id: 'darkhan',
      name: { en: 'Darkhan', mn: 'Дархан' },
      province: { en: 'Darkhan-Uul', mn: 'Дархан-Уул' },
      lat: 49.487,
      lng: 105.923,
      roadDistanceKm: 220,
    },
    {
      id: 'moron',
      name: { en: 'Mörön', mn: 'Мөрөн' },
      province: { en: 'Khövsgöl', mn: 'Хөвсгөл' },
      lat: 49.634,
      lng: 100.163,
      roadDistanceKm: 780,
    },
  ],
};

type BookingOptions = RenderOptions & {
  params?: RouteParams[keyof RouteParams];
  draft?: Partial<BookingDraft>;
};

/** Renders the screen `name` for a trip from the State Department Store to Narantuul Market. */
export async function renderBooking(
  name: keyof RouteParams,
  { params, draft, responses, ...options }: BookingOptions = {},
) {
  const app = await renderApp({
    ...options,
    route: { name, params },
    device: { locationPermission: 'denied' },
    responses: {
      'GET /catalog': CATALOG,
      'POST /estimate': buildEstimate(),
      'POST /orders': buildOrder(),
      ...responses,
    },
  });
  await act(() =>
    app.store.dispatch(
      draftChanged({ pickup: STATE_DEPARTMENT_STORE, dropoff: NARANTUUL_MARKET, ...draft }),
    ),
  );
  await advanceTime(100);
  return app;
}

export async function pressOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function pasteText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
