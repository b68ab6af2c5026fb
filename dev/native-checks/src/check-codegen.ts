import { createRequire } from 'node:module';
import { join } from 'node:path';
import { APP_DIRECTORY, runInApp } from './run-in-app.ts';

/** Throws if codegen rejects a dependency's specification, which fails a native build but not Metro. */
export function checkCodegen(outputDirectory: string): void {
  const appRequire = createRequire(join(APP_DIRECTORY, 'package.json'));
  const scriptPath = appRequire.resolve('react-native/scripts/generate-codegen-artifacts');
  runInApp(process.execPath, [
    scriptPath,
    `--path=${APP_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  console.log('Codegen accepts every native dependency.');
}
