import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';
import { notificationState, resetNotificationState } from '../support/fakes/expoNotifications';
import { keychainItems, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from '../support/fakes/expoSecureStore';
import { fillLoanForm, pressButton } from '../support/screenActions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => jest.requireActual('../support/fakes/expoFileSystem'));
jest.mock('expo-notifications', () => jest.requireActual('../support/fakes/expoNotifications'));
jest.mock('expo-secure-store', () => jest.requireActual('../support/fakes/expoSecureStore'));
jest.mock('expo-screen-capture', () => ({ disableAppSwitcherProtectionAsync: async () => {} }));

const [[App]] = registerRootComponent.mock.calls;

beforeEach(async () => {
  await AsyncStorage.clear();
  keychainItems.clear();
  resetNotificationState();

  render(<App />);
  await fillLoanForm();
  await pressButton('Save');
  await screen.findByLabelText('Current payment: €474.21');
});

test('finds a saved loan after a restart', async () => {
  screen.unmount();
  render(<App />);
  await screen.findByRole('button', { name: 'Add a loan' });
  expect(screen.getByLabelText('Payment: €474.21')).toBeOnTheScreen();
});

test('keeps only the key in the keychain, for this device only', () => {
  expect([...keychainItems.values()]).toEqual([
    {
      value: expect.stringMatching(/^[\da-f]{64}$/),
      options: { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY },
    },
  ]);
});

test('schedules reminders through expo-notifications', async () => {
  await pressButton('Remind me');
  await waitFor(() =>
    expect(notificationState.pending[0]?.content.body).toContain('€474.21 is due'),
  );
});

test('erasing removes the records, the key and all notifications', async () => {
  await pressButton('Remind me');
  await waitFor(() => expect(notificationState.pending).not.toEqual([]));
  notificationState.delivered = [notificationState.pending[0]];

  await pressButton('Back');
  await userEvent.press(await screen.findByLabelText('Settings'));
  await pressButton('Erase all data');
  await pressButton('Erase everything');
  await screen.findByRole('button', { name: 'Add your first loan' });

  const { pending, delivered } = notificationState;
  expect([
    ...(await AsyncStorage.getAllKeys()),
    ...keychainItems,
    ...pending,
    ...delivered,
  ]).toEqual([]);
});
