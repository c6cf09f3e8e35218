import { readModelSettings } from '@functions/curation/model/ModelSettings';
import { findDefaultRollDirectory } from '../server/createRollCatalog';
import { getFunctionUrl } from '../stack/BackendAddress';
import { runCommand } from '../stack/shutdown';
import { readStackLayout, type StackLayout } from '../stack/stackLayout';
import { startStack } from '../stack/startStack';

const MAINTENANCE_INTERVAL_MS = 120_000;

async function requestMaintenance({ backend }: StackLayout): Promise<void> {
  const response = await fetch(getFunctionUrl(backend, 'maintenance'), { method: 'POST' });
  if (!response.ok) throw new Error(`Maintenance failed with status ${response.status}.`);
}

runCommand(async () => {
  const layout = readStackLayout(process.env);
  const defaultRollDirectory = findDefaultRollDirectory(process.env);
  const modelSettings = readModelSettings(process.env);

  console.log('Starting the emulators and bundling the app. The first start takes a few minutes.');
  const stack = await startStack(layout, { isDevelopment: true, defaultRollDirectory });
  if (stack.bundleError) console.error(stack.bundleError);

  const runMaintenance = () => requestMaintenance(layout).catch(console.error);
  void runMaintenance();
  setInterval(runMaintenance, MAINTENANCE_INTERVAL_MS);

  console.log(`
Dayroll is running at ${layout.previewUrl}

  Camera roll    ${defaultRollDirectory ?? 'drawn scenes'}
  Curation       ${modelSettings?.modelName ?? 'heuristic, no model configured'}
  Sign-in codes  in the panel beside the phone
  Data and logs  ${layout.directory}

Press Ctrl-C to stop.`);
  return stack.failure;
});
