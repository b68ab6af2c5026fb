import { offsetCoordinates } from '@mobility/domain';
import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { assignMarkerKeys } from './assign-marker-keys.ts';

function buildVehicleAt(eastMeters: number) {
  return { ...offsetCoordinates(STATE_DEPARTMENT_STORE, { eastMeters }), heading: 90 };
}

describe('assignMarkerKeys', () => {
  const previousVehicles = [
    { ...buildVehicleAt(0), key: 0 },
    { ...buildVehicleAt(1000), key: 1 },
  ];

  it('keeps the keys of vehicles that changed their order', () => {
    const vehicles = assignMarkerKeys([buildVehicleAt(900), buildVehicleAt(100)], previousVehicles);

    expect(vehicles).toMatchObject([{ key: 1 }, { key: 0 }]);
  });

  it('gives a new key to a second vehicle near the same position', () => {
    const vehicles = assignMarkerKeys([buildVehicleAt(0), buildVehicleAt(100)], previousVehicles);

    expect(vehicles).toMatchObject([{ key: 0 }, { key: 3 }]);
  });
});
