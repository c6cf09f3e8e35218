import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type Plugin } from 'esbuild';
import functionsPackage from '../../functions/package.json';
import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions';
import { PROJECT_DIRECTORY, type StackLayout } from './stackLayout';

/** Writes the development entry point as a functions package. */
export async function bundleFunctions({ functionsDirectory }: StackLayout) {
  const outputPath = path.join(functionsDirectory, functionsPackage.main);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(path.join(functionsDirectory, 'package.json'), JSON.stringify(functionsPackage));

  let writtenHash: string | undefined;
  let onRebuild: (() => void) | undefined;
  // A failed build leaves the last working bundle in place.
  const writeChangedOutput: Plugin = {
    name: 'write-changed-output',
    setup: (build) =>
      build.onEnd(async ({ outputFiles }) => {
        const output = outputFiles?.[0];
        if (!output || output.hash === writtenHash) return;
        writtenHash = output.hash;
        await writeFile(outputPath, output.contents);
        onRebuild?.();
      }),
  };

  const bundler = await context({
    ...getFunctionsBuildOptions(path.join(PROJECT_DIRECTORY, 'dev/functions/index.ts'), outputPath),
    write: false,
    plugins: [writeChangedOutput],
  });
  await bundler.rebuild();

  return {
    /** Calls `listener` whenever a source change has produced a different bundle. */
    async watch(listener: () => void) {
      onRebuild = listener;
      await bundler.watch();
    },
    stop: () => bundler.dispose(),
  };
}
