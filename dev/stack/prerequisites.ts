import which from 'which';

const INSTALL_HINTS = {
  firebase: 'Install the Firebase CLI with "npm install --global firebase-tools@14".',
  java: 'The Firestore emulator needs Java 17 or later.',
};

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function assertEmulatorPrerequisites(searchPath = process.env.PATH): void {
  const problems = Object.entries(INSTALL_HINTS)
    .filter(([command]) => !which.sync(command, { nothrow: true, path: searchPath }))
    .map(([command, hint]) => `The command "${command}" is not on PATH. ${hint}`);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

export function findChromium(env: NodeJS.ProcessEnv): string {
  const commands = env.CHROMIUM_PATH ? [env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true, path: env.PATH });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `Chromium was not found (tried ${commands.join(', ')}). Install it or set CHROMIUM_PATH.`
  );
}
