import { Platform } from 'react-native';

/** Unlike `test.skip`, these leave no skipped test in the other platform's report. */
export function testOnIos(name: string, run: () => Promise<void>): void {
  if (Platform.OS === 'ios') test(name, run);
}

export function testOnAndroid(name: string, run: () => Promise<void>): void {
  if (Platform.OS === 'android') test(name, run);
}
