import { buildSync } from 'esbuild';
import { getFunctionsBuildOptions } from './functionsBuildOptions';

const OUTPUT_PATH = 'functions/lib/index.js';

const { metafile } = buildSync({
  ...getFunctionsBuildOptions('functions/src/index.ts', OUTPUT_PATH),
  metafile: true,
});

const developmentInputs = Object.keys(metafile.inputs).filter((input) => input.startsWith('dev/'));
if (developmentInputs.length > 0) {
  throw new Error(`${OUTPUT_PATH} contains development code: ${developmentInputs.join(', ')}`);
}
console.log(`Built ${OUTPUT_PATH}.`);
