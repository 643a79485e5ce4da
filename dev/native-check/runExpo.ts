import { execFileSync } from 'node:child_process';

const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI offline and returns its standard output. Throws on a non-zero exit code. */
export function runExpo(args: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...OFFLINE_ENV },
    encoding: 'utf8',
  });
}
