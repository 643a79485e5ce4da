import type { AESEncryptionKey } from 'expo-crypto';
import { z } from 'zod';
import { type Records, recordsSchema, STORE_FORMAT } from './records';
import { SaveError } from './saveError';
import { seal, unseal } from './seal';

/** Android writes a value of about 2 MB but cannot read it back. */
export const MAX_STORED_LENGTH = 1_500_000;

const PURPOSE = 'quitanza/records';
const envelopeSchema = z.object({ format: z.int().min(1) });
const documentSchema = z.object({ revision: z.int(), records: recordsSchema });

export type StoredDocument = z.infer<typeof documentSchema> & { sealed: string };

export async function sealDocument(
  records: Records,
  revision: number,
  key: AESEncryptionKey,
): Promise<StoredDocument> {
  const text = JSON.stringify({ format: STORE_FORMAT, revision, records });
  const sealed = text.length <= MAX_STORED_LENGTH && (await seal(text, key, PURPOSE));
  if (!sealed || sealed.length > MAX_STORED_LENGTH) throw new SaveError('tooLarge');
  return { revision, records, sealed };
}

export async function openDocument(
  sealed: string,
  key: AESEncryptionKey,
): Promise<StoredDocument | 'damaged' | 'newer'> {
  try {
    const content: unknown = JSON.parse(await unseal(sealed, key, PURPOSE));
    if (envelopeSchema.parse(content).format > STORE_FORMAT) return 'newer';
    return { ...documentSchema.parse(content), sealed };
  } catch {
    return 'damaged';
  }
}
