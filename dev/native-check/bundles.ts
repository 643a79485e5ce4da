import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist';
const DEV_SOURCE = /^\/(dev|test|e2e)\//;
const PRODUCTION_SOURCE = '/src/device/services.ts';

// The Hermes compiler has no Linux Arm binary.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

export interface Bundle {
  platform: string;
  megabytes: number;
  sources: string[];
}

export function exportBundles(): Bundle[] {
  const bytecodeArgs = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArgs]);

  const metadata = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return ['ios', 'android'].map((platform) => {
    const bundlePath = join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return { platform, megabytes: statSync(bundlePath).size / 1e6, sources };
  });
}

export function findBundleErrors({ platform, sources }: Bundle): string[] {
  const errors = sources
    .filter((source) => DEV_SOURCE.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
  // Also fails if the source map's path format changes and DEV_SOURCE can no longer match.
  if (!sources.includes(PRODUCTION_SOURCE))
    errors.push(`The ${platform} bundle lacks ${PRODUCTION_SOURCE}`);
  return errors;
}
