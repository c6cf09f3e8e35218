import { runCommand } from '../stack/shutdown';
import { startTestStack } from '../stack/startTestStack';

runCommand(async () => {
  const filters = process.argv.slice(2);
  const stack = await startTestStack();
  return (await stack.runPlaywright(['--project=screenshots', ...filters])) ? 0 : 1;
});
