import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WordingProvider } from '@/shared/lib/i18n/WordingProvider';
import { StateProvider } from '@/shared/lib/state/context';
import { Select } from '@/shared/ui/form/Select';
import { createTestDevice } from '../support/testDevice';

const mockBlur = jest.fn();

jest.mock('@react-native-picker/picker', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  function Picker({ ref }) {
    useImperativeHandle(ref, () => ({ blur: mockBlur }));
    return null;
  }
  Picker.Item = 'PickerItem';
  return { Picker };
});

test("closes Android's picker dialog when the app enters the background", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const device = createTestDevice();
  render(
    <StateProvider services={device}>
      <WordingProvider>
        <Select
          label="Installment"
          options={[{ value: 1, label: 'First' }]}
          value={1}
          onChange={jest.fn()}
        />
      </WordingProvider>
    </StateProvider>,
  );
  await screen.findByText('First', { includeHiddenElements: true });

  await act(async () => device.phone.setState({ presence: 'background' }));
  expect(mockBlur).toHaveBeenCalledTimes(1);
});
