import type { TestDevice } from './testDevice';

export const FAULT_EFFECTS = ['unchanged', 'truncated', 'deleted', 'completed'] as const;

interface WriteFault {
  /** The zero-based index of the write that fails. */
  writeIndex: number;
  /** The state in which the failed write leaves the stored value. */
  effect: (typeof FAULT_EFFECTS)[number];
  /** Simulates process termination: every later write fails too. */
  isCrash: boolean;
}

/** Makes one write to `storage` fail. Returns a function that removes the fault. */
export function injectWriteFault(
  { storage }: TestDevice,
  { writeIndex, effect, isCrash }: WriteFault,
) {
  const { setItem, removeItem } = storage;
  const applyWrite = (key, value) => (value === undefined ? removeItem(key) : setItem(key, value));
  let writeCount = 0;

  async function writeWithFault(key: string, value?: string) {
    const index = writeCount++;
    if (index < writeIndex || (index > writeIndex && !isCrash)) return applyWrite(key, value);
    if (index === writeIndex) {
      if (effect === 'truncated') await applyWrite(key, value?.slice(0, 500));
      if (effect === 'deleted') await removeItem(key);
      if (effect === 'completed') await applyWrite(key, value);
    }
    throw new Error(`Injected failure of write ${index} to ${key}`);
  }

  Object.assign(storage, { setItem: writeWithFault, removeItem: writeWithFault });
  return () => Object.assign(storage, { setItem, removeItem });
}
