import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { formatPhone } from '@mobility/domain';
import { systemClock } from '@mobility/server';
import { AdjustableClock, prepareDevelopmentDatabase } from '@mobility/server/test';
import { loadCity } from './city/load-city.ts';
import { ConsoleCodeSender } from './console-code-sender.ts';
import { readSettings } from './settings.ts';
import { MANUAL_DRIVER_PHONE, startFleet } from './simulation/start-fleet.ts';
import { startDevelopmentServer } from './start-development-server.ts';
import { startExpo } from './start-expo.ts';

async function runDevelopmentServer({ withApp }: { withApp: boolean }): Promise<void> {
  const settings = readSettings();
  const databaseUrl = await prepareDevelopmentDatabase();
  const city = await loadCity(settings.CITY_DATA_DIRECTORY);
  const codeSender = new ConsoleCodeSender();
  const server = await startDevelopmentServer(databaseUrl, city, {
    config: { host: settings.HOST, port: settings.PORT, operatorToken: settings.OPERATOR_TOKEN },
    clock: new AdjustableClock(systemClock),
    codeSender,
  });
  if (settings.CITY_DATA_DIRECTORY) {
    await server.operator.put('/operator/places', await readFile(city.placesFile));
  }
  const stopFleet = await startFleet(server, city, settings.SIMULATED_DRIVER_COUNT);
  codeSender.isPrinting = true;

  console.log(
    `Server:         ${server.url} (${settings.SIMULATED_DRIVER_COUNT} simulated drivers)`,
  );
  console.log(`Driver account: ${formatPhone(MANUAL_DRIVER_PHONE)}`);
  const expo = withApp ? startExpo(settings) : undefined;
  if (expo) {
    console.log(`App:            http://localhost:${settings.PREVIEW_PORT}\n`);
  }

  // In a terminal Expo reads Ctrl-C itself and exits, so this process receives no signal.
  await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    ...(expo ? [once(expo, 'exit')] : []),
  ]);
  process.exitCode = expo?.exitCode ?? 0;
  expo?.kill();
  await stopFleet();
  await server.close();
}

try {
  const { values } = parseArgs({ options: { 'with-app': { type: 'boolean', default: false } } });
  await runDevelopmentServer({ withApp: values['with-app'] });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
