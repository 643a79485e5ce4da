import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { biometrics } from '@/device/biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };

test.each([
  ['NONE', false],
  ['SECRET', false],
  ['BIOMETRIC_WEAK', false],
  ['BIOMETRIC_STRONG', true],
])('enrolled level %s gives isAvailable=%s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await biometrics.isAvailable()).toBe(expected);
});

test.each([
  ['devicePin', false],
  ['weakBiometric', false],
  ['strongBiometric', true],
])('credential %s gives authenticate=%s', async (credential, expected) => {
  // With default options, the system prompt accepts all three credentials.
  authenticateAsync.mockImplementation(async (options) => ({
    success: {
      devicePin: !options.disableDeviceFallback,
      weakBiometric: options.biometricsSecurityLevel !== 'strong',
      strongBiometric: true,
    }[credential],
  }));
  expect(await biometrics.authenticate(PROMPT)).toBe(expected);
});

test('a native error counts as a failed prompt', async () => {
  authenticateAsync.mockRejectedValue(new Error('Sensor unavailable'));
  expect(await biometrics.authenticate(PROMPT)).toBe(false);
});
