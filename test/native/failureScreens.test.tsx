import { render, screen } from '@testing-library/react-native';
import * as cost from '@/shared/domain/cost';
import { SLOTS } from '@/shared/lib/storage/vault';
import { Root } from '@/shell/Root';
import { makeLoan } from '../../dev/samples/loans';
import { fillLoanForm, pressButton } from '../support/screenActions';
import { createTestDevice, flipStoredBit, seedStore } from '../support/testDevice';

let device;

beforeEach(() => {
  device = createTestDevice();
});

describe('a failed save', () => {
  beforeEach(async () => {
    render(<Root services={device} />);
    await fillLoanForm();
    jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Save');
    await screen.findByText(/Couldn't save/);
  });

  test("keeps the form's contents", () => {
    expect(screen.getByLabelText('Principal')).toHaveDisplayValue('100000');
  });

  test('succeeds on retry', async () => {
    await pressButton('Save');
    expect(await screen.findByLabelText('Current payment: €474.21')).toBeOnTheScreen();
  });
});

test('a keystore error shows a retry screen that recovers', async () => {
  await seedStore(device, [makeLoan()]);
  jest.spyOn(device.keystore, 'read').mockRejectedValueOnce(new Error('Device is locked'));
  render(<Root services={device} />);

  await pressButton('Try again');
  expect(await screen.findByText('Flat')).toBeOnTheScreen();
});

test('a corrupt first slot asks before using the second', async () => {
  await seedStore(device, [makeLoan()]);
  flipStoredBit(device, SLOTS[0]);
  render(<Root services={device} />);

  await pressButton('Continue with the second copy');
  expect(await screen.findByText('Flat')).toBeOnTheScreen();
});

test('a render error shows an error screen that leads back to Home', async () => {
  await seedStore(device, [makeLoan()]);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(cost, 'aprcOf').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  render(<Root services={device} />);

  await pressButton(/Flat/);
  await screen.findByText('Something went wrong');
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: 'Add a loan' })).toBeOnTheScreen();
});
