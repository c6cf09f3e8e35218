import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from 'es-toolkit';
import { runCommand } from '../stack/shutdown';
import { startTestStack, type TestStack } from '../stack/startTestStack';

interface TestCounts {
  passedCount: number;
  /** At least 1 if the runner failed, even outside a test. */
  failedCount: number;
  skippedCount: number;
}

function readReport(reportPath: string) {
  if (!existsSync(reportPath)) throw new Error(`The test runner did not write ${reportPath}.`);
  return JSON.parse(readFileSync(reportPath, 'utf8'));
}

async function runJestTests(stack: TestStack, filters: string[]): Promise<TestCounts> {
  const reportPath = path.join(stack.directory, 'jest.json');
  const options = ['--passWithNoTests', '--maxWorkers=2', '--json', `--outputFile=${reportPath}`];
  const hasSucceeded = await stack.runJest([...options, ...filters]);
  const report = readReport(reportPath);
  const failedCount = report.numFailedTests + report.numRuntimeErrorTestSuites;
  return {
    passedCount: report.numPassedTests,
    failedCount: Math.max(failedCount, hasSucceeded ? 0 : 1),
    skippedCount: report.numPendingTests,
  };
}

async function runBrowserTests(stack: TestStack, filters: string[]): Promise<TestCounts> {
  const reportPath = path.join(stack.directory, 'playwright.json');
  const options = ['--project=e2e', '--pass-with-no-tests', '--reporter=list,json'];
  const hasSucceeded = await stack.runPlaywright([...options, ...filters], {
    PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath,
  });
  const { stats } = readReport(reportPath);
  return {
    passedCount: stats.expected,
    failedCount: Math.max(stats.unexpected, hasSucceeded ? 0 : 1),
    skippedCount: stats.skipped,
  };
}

runCommand(async () => {
  const filters = process.argv.slice(2);
  const stack = await startTestStack();
  const results = [await runJestTests(stack, filters), await runBrowserTests(stack, filters)];
  const getTotal = (name: keyof TestCounts) => sumBy(results, (counts) => counts[name]);

  if (getTotal('skippedCount') > 0) console.log(`\n${getTotal('skippedCount')} skipped`);
  console.log(`${getTotal('passedCount')} passed, ${getTotal('failedCount')} failed`);
  return getTotal('failedCount') === 0 && getTotal('passedCount') > 0 ? 0 : 1;
});
