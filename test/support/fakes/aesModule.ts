import webModule from 'expo-crypto/build/aes/ExpoCryptoAES.web';

const TRAILING_ZERO_COUNT = 16;

class SealedData extends webModule.SealedData {
  static fromCombined(combined) {
    if (typeof combined === 'string') throw new TypeError('combined must be a Uint8Array');
    return super.fromCombined(combined);
  }
}

/** Real AES-GCM with two Android behaviors: no base64 input, and zero-padded plaintext. */
export default {
  EncryptionKey: webModule.EncryptionKey,
  SealedData,
  encryptAsync: webModule.encryptAsync,
  async decryptAsync(...args) {
    const plaintext = await webModule.decryptAsync(...args);
    const padded = new Uint8Array(plaintext.length + TRAILING_ZERO_COUNT);
    padded.set(plaintext);
    return padded;
  },
};
