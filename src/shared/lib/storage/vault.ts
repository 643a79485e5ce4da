import { AESEncryptionKey } from 'expo-crypto';
import { ignore } from '../queue';
import type { KeyValueStore, Keystore } from '../services/services';
import { openDocument, sealDocument, type StoredDocument } from './document';
import { EMPTY_RECORDS, type Records } from './records';
import { SaveError } from './saveError';

export const SLOTS = ['quitanza/records/a', 'quitanza/records/b'] as const;

export type Opening =
  /** `mayBeOlder`: the first copy did not open. `keyLost`: there is data, but no key. */
  | { outcome: 'opened' | 'mayBeOlder' | 'keyLost'; records: Records }
  | { outcome: 'keystoreBusy' | 'unreadable' | 'damaged' | 'newer' };

/** Keeps one sealed document in two slots. Its caller runs one call at a time. */
export function createVault(storage: KeyValueStore, keystore: Keystore) {
  const [first, second] = SLOTS;
  // iOS fails a read once, then answers null as if nothing had ever been stored.
  const failedReads = new Set<string>();
  let key: AESEncryptionKey | undefined;
  let current: StoredDocument | undefined;
  let secondIsCurrent = false;

  async function read(slot: string): Promise<string | null> {
    try {
      const value = await storage.getItem(slot);
      if (value !== null) failedReads.delete(slot);
      return value;
    } catch {
      failedReads.add(slot);
      return null;
    }
  }

  async function open(): Promise<Opening> {
    current = undefined;
    const storedKey = await keystore.read().catch(ignore);
    if (storedKey === undefined) return { outcome: 'keystoreBusy' };
    key = storedKey ? await AESEncryptionKey.import(storedKey, 'hex').catch(ignore) : undefined;

    const a = await read(first);
    const b = await read(second);
    const copies = [...new Set([a, b])].filter((copy) => copy !== null);
    if (copies.length === 0 && failedReads.size === 0) {
      return { outcome: 'opened', records: EMPTY_RECORDS };
    }
    if (!key && copies.length > 0) return { outcome: 'keyLost', records: EMPTY_RECORDS };

    let newest: StoredDocument | undefined;
    for (const copy of copies) {
      const opened = key ? await openDocument(copy, key) : 'damaged';
      if (opened === 'newer') return { outcome: 'newer' };
      if (opened !== 'damaged' && (!newest || opened.revision > newest.revision)) newest = opened;
    }
    if (!newest) return { outcome: failedReads.size > 0 ? 'unreadable' : 'damaged' };

    current = newest;
    secondIsCurrent = newest.sealed === b;
    return { outcome: newest.sealed === a ? 'opened' : 'mayBeOlder', records: newest.records };
  }

  async function clearSlots(): Promise<void> {
    secondIsCurrent = false;
    await storage.removeItem(second);
    await storage.removeItem(first);
    current = undefined;
    failedReads.clear();
  }

  async function createKey(): Promise<AESEncryptionKey> {
    // Bytes from a lost key would look damaged under the new one.
    await clearSlots();
    const created = await AESEncryptionKey.generate();
    const encoded = await created.encoded('hex');
    await keystore.write(encoded);
    // Android reports success even when the write failed.
    if ((await keystore.read()) !== encoded) throw new SaveError('writeFailed');
    return created;
  }

  async function save(records: Records): Promise<void> {
    key ??= await createKey();
    const next = await sealDocument(records, (current?.revision ?? 0) + 1, key);

    // Never write over the only good copy.
    if (!current) await clearSlots();
    else if (!secondIsCurrent) await storage.setItem(second, current.sealed);
    secondIsCurrent = true;

    try {
      await storage.setItem(first, next.sealed);
    } catch (error) {
      const undo = current ? storage.setItem(first, current.sealed) : storage.removeItem(first);
      await undo.catch(ignore);
      throw error;
    }
    current = next;

    try {
      await storage.setItem(second, next.sealed);
    } catch {
      // The save stands. The stale copy goes, so that nothing deleted lingers.
      secondIsCurrent = false;
      await storage.removeItem(second).catch(ignore);
    }
  }

  async function removeKey(): Promise<void> {
    key = undefined;
    await keystore.remove();
  }

  return { open, save, clearSlots, removeKey, key: () => key };
}
