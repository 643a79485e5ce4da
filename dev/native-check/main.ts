import { deepStrictEqual } from 'node:assert';
import { exportBundles, findBundleErrors } from './bundles';
import { EXPECTED_NATIVE_CONFIG, readNativeConfig } from './nativeConfig';

deepStrictEqual(readNativeConfig(), EXPECTED_NATIVE_CONFIG);
console.log('Permissions, entitlements and backup rules match the expected configuration');

for (const bundle of exportBundles()) {
  deepStrictEqual(findBundleErrors(bundle), []);
  console.log(`${bundle.platform}: ${bundle.megabytes.toFixed(2)} MB, no dev or test sources`);
}
