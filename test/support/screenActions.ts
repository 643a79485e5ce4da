import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Opens the loan form from the empty Home screen and enters 100,000 at 3% over 300 months. */
export async function fillLoanForm() {
  await pressButton('Add your first loan');
  const valuesByLabel = { Name: 'Flat', Principal: '100000', Term: '300', 'Annual rate': '3' };
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
  await screen.findByLabelText('Monthly payment: €474.21');
}
