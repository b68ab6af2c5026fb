import { parseArgs } from 'node:util';
import { prepareTestDatabase, startTestRun } from '@mobility/server/test';
import { runWorkload } from './run-workload.ts';

const BASE_TIMEOUT_MS = 180_000;
const TIMEOUT_PER_ORDER_MS = 500;
const MAX_ORDER_COUNT = 100_000;
const MAX_PRINTED_VIOLATION_COUNT = 50;

const { values } = parseArgs({
  options: { orders: { type: 'string', default: '2000' }, seed: { type: 'string', default: '1' } },
});
const orderCount = Number(values.orders);
if (!Number.isInteger(orderCount) || orderCount < 1 || orderCount > MAX_ORDER_COUNT) {
  console.error(`--orders must be an integer from 1 to ${MAX_ORDER_COUNT} (was ${values.orders})`);
  process.exit(1);
}

const timeoutMs = BASE_TIMEOUT_MS + orderCount * TIMEOUT_PER_ORDER_MS;
const controller = new AbortController();
setTimeout(() => controller.abort(`The run exceeded timeoutMs=${timeoutMs}`), timeoutMs).unref();
for (const signalName of ['SIGINT', 'SIGTERM']) {
  process.on(signalName, () => controller.abort(signalName));
}

const dropDatabases = await startTestRun();
try {
  console.log(`Running orders=${orderCount} with seed=${values.seed}`);
  const { history, violations } = await runWorkload({
    databaseUrl: await prepareTestDatabase('faults'),
    orderCount,
    seed: values.seed,
    signal: controller.signal,
  });
  console.table({
    ...history.eventCounts,
    'Acknowledged order writes': history.writes.length,
    'Acknowledged trip fixes': history.tripFixes.length,
    Seconds: Math.round(process.uptime()),
    Violations: violations.length,
  });
  violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach((violation) => console.error(violation));
  process.exitCode = violations.length === 0 ? 0 : 1;
} finally {
  await dropDatabases();
}
