import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runInApp } from './run-in-app.ts';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 8_000_000;

/** A path in a source map starts at the repository root. */
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|e2e|bench)\//,
  /^\/(apps|packages)\/.*(\/test\/|\.test\.tsx?$)/,
  /\/node_modules\/react-native-web\//,
];

const ENTRY_SOURCE = '/apps/mobile/index.tsx';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): string[] {
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
  console.log(
    `${platform} bundle: ${(byteCount / 1_000_000).toFixed(2)} MB, ${sources.length} modules`,
  );

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)))
    .map((source) => `contains ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) {
    problems.push(`has no source ${ENTRY_SOURCE}, so the source patterns cannot match`);
  }
  if (!bundlePath.endsWith('.hbc')) {
    problems.push('is not Hermes bytecode');
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    problems.push(`has ${byteCount} bytes, above the limit of ${MAX_BUNDLE_BYTES}`);
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

/** Exports the production bundles and returns a message for each of their problems. */
export function checkBundles(outputDirectory: string): string[] {
  runInApp('expo', [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
    '--max-workers=2',
    `--output-dir=${outputDirectory}`,
  ]);
  const { fileMetadata } = readJson(join(outputDirectory, 'metadata.json')) as ExportMetadata;
  return PLATFORMS.flatMap((platform) =>
    checkBundle(platform, join(outputDirectory, fileMetadata[platform].bundle)),
  );
}
