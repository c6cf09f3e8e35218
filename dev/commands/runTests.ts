import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from 'es-toolkit';
import { createTemporaryLayout } from '../stack/createTemporaryLayout';
import { findChromium } from '../stack/prerequisites';
import { runCommand, stopOnShutdown } from '../stack/shutdown';
import { getAdminEnvironment, PROJECT_DIRECTORY, type StackLayout } from '../stack/stackLayout';
import { startStack } from '../stack/startStack';

interface TestCounts {
  passedCount: number;
  failedCount: number;
  skippedCount: number;
}

/** Returns whether the runner succeeded, and the JSON report that it wrote to `reportPath`. */
async function runTestRunner(args: string[], env: Record<string, string>, reportPath: string) {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const exited = once(child, 'exit');
  const stop = stopOnShutdown(async () => {
    child.kill('SIGINT');
    await exited;
  });
  const [exitCode] = await exited;
  await stop();
  if (!existsSync(reportPath)) throw new Error(`${args[0]} exited with ${exitCode} and no report.`);
  return { hasSucceeded: exitCode === 0, report: JSON.parse(readFileSync(reportPath, 'utf8')) };
}

async function runJest(layout: StackLayout, filters: string[]): Promise<TestCounts> {
  const reportPath = path.join(layout.directory, 'jest.json');
  const options = ['--passWithNoTests', '--maxWorkers=2', '--json', `--outputFile=${reportPath}`];
  const { hasSucceeded, report } = await runTestRunner(
    [require.resolve('jest/bin/jest'), ...options, ...filters],
    getAdminEnvironment(layout),
    reportPath
  );
  const failedCount = report.numFailedTests + report.numRuntimeErrorTestSuites;
  return {
    passedCount: report.numPassedTests,
    failedCount: Math.max(failedCount, hasSucceeded ? 0 : 1),
    skippedCount: report.numPendingTests,
  };
}

async function runPlaywright(layout: StackLayout, filters: string[]): Promise<TestCounts> {
  const reportPath = path.join(layout.directory, 'playwright.json');
  const options = ['--pass-with-no-tests', '--reporter=list,json'];
  const { hasSucceeded, report } = await runTestRunner(
    [require.resolve('@playwright/test/cli'), 'test', ...options, ...filters],
    { ...getAdminEnvironment(layout), PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    reportPath
  );
  return {
    passedCount: report.stats.expected,
    failedCount: Math.max(report.stats.unexpected, hasSucceeded ? 0 : 1),
    skippedCount: report.stats.skipped,
  };
}

runCommand(async () => {
  const filters = process.argv.slice(2);
  findChromium(process.env);
  const layout = await createTemporaryLayout();

  console.log('Starting the emulators and bundling the app.');
  const stack = await startStack(layout, { isDevelopment: false, defaultRollDirectory: null });
  if (stack.bundleError) throw new Error(stack.bundleError);

  const runAll = async () => [await runJest(layout, filters), await runPlaywright(layout, filters)];
  const results = await Promise.race([runAll(), stack.failure]);
  const getTotal = (name: keyof TestCounts) => sumBy(results, (counts) => counts[name]);

  if (getTotal('skippedCount') > 0) console.log(`\n${getTotal('skippedCount')} skipped`);
  console.log(`${getTotal('passedCount')} passed, ${getTotal('failedCount')} failed`);
  return getTotal('failedCount') === 0 && getTotal('passedCount') > 0 ? 0 : 1;
});
