import { putLoan } from '@/shared/lib/state/edits';
import { SLOTS } from '@/shared/lib/storage/vault';
import { makeLoan } from '../../dev/samples/loans';
import {
  createTestDevice,
  flipStoredBit,
  flushStore,
  launchStore,
  listLoanNames,
  seedStore,
} from '../support/testDevice';
import { FAULT_EFFECTS, injectWriteFault } from '../support/writeFaults';

// A save makes at most five writes: slot repair, both slots, cache removal and cache write.
const FAULTS = [0, 1, 2, 3, 4].flatMap((writeIndex) =>
  FAULT_EFFECTS.map((effect) => ({ writeIndex, effect })),
);

async function saveWithFault(corruptSlot: string | undefined, fault) {
  const device = createTestDevice();
  await seedStore(device, [makeLoan({ name: 'old' })]);
  if (corruptSlot) flipStoredBit(device, corruptSlot);
  const store = await launchStore(device);

  const removeFault = injectWriteFault(device, fault);
  const [{ status }] = await Promise.allSettled([
    store.overwrite(putLoan(makeLoan({ name: 'new' }))),
  ]);
  await flushStore(store);
  removeFault();

  const [storedName] = listLoanNames(await launchStore(device));
  return { isSaved: status === 'fulfilled', displayedName: listLoanNames(store)[0], storedName };
}

describe.each([undefined, ...SLOTS])('with corrupt slot %s', (corruptSlot) => {
  test.each(FAULTS)(
    'a crash at write $writeIndex ($effect) leaves the old or new state',
    async (fault) => {
      const { isSaved, storedName } = await saveWithFault(corruptSlot, { ...fault, isCrash: true });
      expect(isSaved ? ['new'] : ['old', 'new']).toContain(storedName);
    },
  );

  test.each(FAULTS)(
    'an error at write $writeIndex ($effect) leaves the reported state',
    async (fault) => {
      const { isSaved, displayedName, storedName } = await saveWithFault(corruptSlot, {
        ...fault,
        isCrash: false,
      });
      const expected = isSaved ? 'new' : 'old';
      expect([displayedName, storedName]).toEqual([expected, expected]);
    },
  );
});
