import { fromByteArray, toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  type AESEncryptionKey,
  AESSealedData,
} from 'expo-crypto';

const LENGTH_BYTES = 4;
// iOS can lose a stored value that shrinks to 1,024 characters or fewer.
const BLOCK_BYTES = 1024;

const bytesOf = (text: string) => new TextEncoder().encode(text);

/** AES-256-GCM with a fresh nonce, as base64. It opens only with the same `purpose`. */
export async function seal(text: string, key: AESEncryptionKey, purpose: string): Promise<string> {
  const content = bytesOf(text);
  const blocks = Math.ceil((LENGTH_BYTES + content.length) / BLOCK_BYTES);
  const frame = new Uint8Array(blocks * BLOCK_BYTES);
  // The length comes first because some Android phones append zeros when decrypting.
  new DataView(frame.buffer).setUint32(0, content.length);
  frame.set(content, LENGTH_BYTES);
  const sealed = await aesEncryptAsync(frame, key, { additionalData: bytesOf(purpose) });
  return fromByteArray(await sealed.combined());
}

/** Rejects if anything was altered, or if the key or purpose differs. */
export async function unseal(
  sealed: string,
  key: AESEncryptionKey,
  purpose: string,
): Promise<string> {
  // Android's fromCombined takes bytes only, whatever its type says.
  const data = AESSealedData.fromCombined(toByteArray(sealed));
  const frame = await aesDecryptAsync(data, key, { additionalData: bytesOf(purpose) });
  const length = new DataView(frame.buffer, frame.byteOffset).getUint32(0);
  return new TextDecoder().decode(frame.subarray(LENGTH_BYTES, LENGTH_BYTES + length));
}
