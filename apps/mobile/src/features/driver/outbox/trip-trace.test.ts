import { LOCATION_REPORT_INTERVAL_MS, type LocationFix } from '@mobility/domain';
import { range, sum } from 'es-toolkit';
import { createMemoryStorage } from '../../../../test/fakes/create-memory-storage.ts';
import { TripTrace } from './trip-trace.ts';

const ORDER_ID = 'order-1';

function buildFix(index: number): LocationFix {
  const timeMs = Date.parse('2027-01-11T04:00:00.000Z') + index * LOCATION_REPORT_INTERVAL_MS;
  return {
    lat: 47.91691,
    lng: 106.90621,
    heading: 270,
    recordedAt: new Date(timeMs).toISOString(),
  };
}

async function createTrace({ fixCount = 0, storage = createMemoryStorage() } = {}) {
  const monitoring = { setUserId: jest.fn(), reportError: jest.fn() };
  const trace = new TripTrace({ storage, monitoring }, 'driver-1');
  await trace.restoreFixes();
  await Promise.all(range(fixCount).map((index) => trace.appendFix(ORDER_ID, buildFix(index))));
  return { trace, storage, monitoring };
}

describe('TripTrace', () => {
  it('restores the fixes of several chunks after a restart', async () => {
    const { storage } = await createTrace({ fixCount: 450 });

    const { trace } = await createTrace({ storage });

    expect(trace.listFixes(ORDER_ID)).toEqual(range(450).map(buildFix));
  });

  it('does not repeat delivered fixes after a restart', async () => {
    const { trace: previousTrace, storage } = await createTrace({ fixCount: 3 });
    await previousTrace.markBatchDelivered({ orderId: ORDER_ID, fixes: [], endIndex: 2 });

    const { trace } = await createTrace({ storage });

    expect(trace.findUndeliveredBatch()?.fixes).toEqual([buildFix(2)]);
  });

  it('keeps only the first fix of an instant', async () => {
    const { trace } = await createTrace({ fixCount: 1 });

    await trace.appendFix(ORDER_ID, { ...buildFix(0), lat: 47.9 });

    expect(trace.listFixes(ORDER_ID)).toEqual([buildFix(0)]);
  });

  it('limits a batch to 500 fixes', async () => {
    const { trace } = await createTrace({ fixCount: 501 });

    expect(trace.findUndeliveredBatch()?.fixes).toHaveLength(500);
  });

  it('ends a batch at maxEndIndex', async () => {
    const { trace } = await createTrace({ fixCount: 5 });

    expect(trace.findUndeliveredBatch(2)?.fixes).toEqual([buildFix(0), buildFix(1)]);
  });

  it('ignores the late acknowledgement of an earlier batch', async () => {
    const { trace } = await createTrace({ fixCount: 5 });
    await trace.markBatchDelivered({ orderId: ORDER_ID, fixes: [], endIndex: 5 });

    await trace.markBatchDelivered({ orderId: ORDER_ID, fixes: [], endIndex: 2 });

    expect(trace.findUndeliveredBatch()).toBeNull();
  });

  it('writes less than 8 KB for the 1,000th fix', async () => {
    const { trace, storage } = await createTrace({ fixCount: 999 });
    const setItem = jest.spyOn(storage, 'setItem');

    await trace.appendFix(ORDER_ID, buildFix(999));

    expect(sum(setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(8000);
  });

  it('replaces the stored fixes of the previous order', async () => {
    const { trace: previousTrace, storage } = await createTrace({ fixCount: 450 });
    await previousTrace.appendFix('order-2', buildFix(500));

    const { trace } = await createTrace({ storage });

    expect(trace.listFixes('order-2')).toEqual([buildFix(500)]);
  });

  it('keeps a fix deliverable when the storage is full', async () => {
    const storage = {
      ...createMemoryStorage(),
      setItem: () => Promise.reject(new Error('SQLITE_FULL')),
    };

    const { trace } = await createTrace({ fixCount: 1, storage });

    expect(trace.findUndeliveredBatch()?.fixes).toEqual([buildFix(0)]);
  });

  it('reports an unreadable trace instead of rejecting', async () => {
    const storage = { ...createMemoryStorage(), getItem: () => Promise.resolve('{') };

    const { monitoring } = await createTrace({ storage });

    expect(monitoring.reportError).toHaveBeenCalledTimes(1);
  });
});
