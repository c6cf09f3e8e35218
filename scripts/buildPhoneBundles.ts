import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
/** Metro writes each source as a path from the project's root, with a leading slash. */
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|e2e|functions|benchmarks)\/|^\/(src|domain)\/.*\.test\./;

const metadataSchema = z.object({
  fileMetadata: z.record(z.string(), z.object({ bundle: z.string().endsWith('.hbc') })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkSources(bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`));
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The source map of ${bundlePath} does not list /src/App.tsx`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${unshippedSources.join(', ')}`);
  }
}

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } }
);

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const { bundle } of Object.values(fileMetadata)) {
  checkSources(bundle);
  console.log(`Built ${OUTPUT_DIRECTORY}/${bundle}.`);
}
