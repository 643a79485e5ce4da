import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '@/shell/Root';
import { pressButton } from '../support/screenActions';
import { createTestDevice } from '../support/testDevice';

const getField = () => screen.getByLabelText('Principal');

/** Delivers every change event before the next render, as a busy JavaScript thread can. */
function changeTextInOneBatch(texts: string[]) {
  const { onChangeText } = getField().props;
  return act(async () => texts.forEach((text) => onChangeText(text)));
}

beforeEach(async () => {
  render(<Root services={createTestDevice()} />);
  await pressButton('Add your first loan');
  fireEvent(await screen.findByLabelText('Principal'), 'focus');
});

test('keeps a decimal separator when keystrokes arrive in one batch', async () => {
  await changeTextInOneBatch(['1', '15', '15,']);
  expect(getField()).toHaveDisplayValue('15,');
});

test('removes the grouping from a pasted amount', async () => {
  await changeTextInOneBatch(['100,000']);
  expect(getField()).toHaveDisplayValue('100000');
});
