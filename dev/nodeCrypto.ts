import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

// Implements the encrypted format of docs/privacy-and-formats.md without any app code.
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const LENGTH_BYTES = 4;

export function hashSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function encryptText(text: string, keyHex: string, associatedData: string): string {
  const content = Buffer.from(text);
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32BE(content.length);

  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', Buffer.from(keyHex, 'hex'), nonce);
  cipher.setAAD(Buffer.from(associatedData));
  const ciphertext = Buffer.concat([cipher.update(length), cipher.update(content), cipher.final()]);
  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64');
}

export function decryptText(base64: string, keyHex: string, associatedData: string): string {
  const bytes = Buffer.from(base64, 'base64');
  const nonce = bytes.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(keyHex, 'hex'), nonce);
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));

  const ciphertext = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
  const frame = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  return frame.toString('utf8', LENGTH_BYTES, LENGTH_BYTES + frame.readUInt32BE());
}
