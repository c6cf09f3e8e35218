import type { BuildOptions } from 'esbuild';
import functionsPackage from '../functions/package.json';

/** Packages of many small files, which load faster from the bundle than from `node_modules`. */
const INLINED_PACKAGES = ['@date-fns/tz', 'date-fns', 'es-toolkit', 'p-retry', 'zod'];

/** Returns the esbuild options that the production and development bundles share. */
export function getFunctionsBuildOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(functionsPackage.dependencies).filter(
      (name) => !INLINED_PACKAGES.includes(name)
    ),
    // `import()` becomes a lazy `require`, which loads JSON packages without import attributes.
    supported: { 'dynamic-import': false },
    logLevel: 'warning',
  };
}
