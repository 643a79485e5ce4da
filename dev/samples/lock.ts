import { hashSha256 } from '../nodeCrypto';

export const TEST_PASSCODE = '246810';

const SALT = 'test-salt';

/** A stored lock record that accepts `TEST_PASSCODE`. */
export const TEST_LOCK = {
  salt: SALT,
  passcodeHash: hashSha256(`${SALT}:${TEST_PASSCODE}`),
  biometrics: true,
  failedTries: 0,
};
