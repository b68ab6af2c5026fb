import { startInstance } from './start-instance.ts';

process.on('disconnect', () => process.exit());

const { DATABASE_URL = '', CLOCK_EPOCH_MS } = process.env;
const server = await startInstance(DATABASE_URL, Number(CLOCK_EPOCH_MS));
process.send?.(server.url);
