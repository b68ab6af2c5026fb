import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from './check-bundles.ts';
import { checkCodegen } from './check-codegen.ts';
import { checkPermissions } from './check-permissions.ts';

const outputDirectory = mkdtempSync(join(tmpdir(), 'mobility-native-'));
try {
  checkCodegen(join(outputDirectory, 'codegen'));
  const problems = [...checkPermissions(), ...checkBundles(join(outputDirectory, 'export'))];
  problems.forEach((problem) => console.error(problem));
  process.exitCode = problems.length === 0 ? 0 : 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
