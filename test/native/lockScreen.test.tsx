import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Root } from '@/shell/Root';
import { TEST_LOCK } from '../../dev/samples/lock';
import { createTestDevice, seedStore } from '../support/testDevice';

async function renderLockedApp(phoneState) {
  const device = createTestDevice({ biometricsEnrolled: true, ...phoneState });
  jest.spyOn(device.biometrics, 'authenticate');
  await seedStore(device, [], { lock: TEST_LOCK });
  render(<Root services={device} />);
  return device;
}

const setPresence = (device, presence: string) =>
  act(async () => device.phone.setState({ presence }));

test('prompts for biometrics once, although the prompt makes iOS inactive', async () => {
  const device = await renderLockedApp({ biometricsMatch: false });
  await screen.findByRole('button', { name: 'Use face or fingerprint' });
  await setPresence(device, 'inactive');
  await setPresence(device, 'active');
  expect(device.biometrics.authenticate).toHaveBeenCalledTimes(1);
});

test('does not prompt for biometrics in the background', async () => {
  const device = await renderLockedApp({ presence: 'background' });
  await screen.findByText('Quitanza is locked');
  expect(device.biometrics.authenticate).not.toHaveBeenCalled();
});

test('enables screen privacy while the lock is on', async () => {
  const device = await renderLockedApp({ biometricsEnrolled: false });
  await waitFor(() => expect(device.phone.getState().screenIsPrivate).toBe(true));
});
