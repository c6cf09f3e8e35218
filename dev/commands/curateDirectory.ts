import path from 'node:path';
import { buildReport } from '@dev/curation/buildReport';
import { measureDirectory } from '@dev/curation/measureDirectory';
import { planDays } from '@dev/curation/planDays';

async function curateDirectory([directory, ...extraArguments]: string[]): Promise<void> {
  if (!directory || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s curate -- <directory>');
  }
  // npm runs scripts in the project root; INIT_CWD is where the user typed the command.
  const measured = await measureDirectory(path.resolve(process.env.INIT_CWD ?? '.', directory));
  for (const { file, reason } of measured.unreadableFiles) {
    console.error(`Skipped ${file}: ${reason}`);
  }
  console.log(JSON.stringify(buildReport(measured.assets, await planDays(measured))));
}

curateDirectory(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
