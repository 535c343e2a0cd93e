import { render, screen, userEvent } from '@testing-library/react-native';

import App from '../../../src/App';
import { setUpTestPhone } from './support/testPhone';

const phone = setUpTestPhone();

jest.useFakeTimers();

async function submitEmail() {
  render(<App runtime={phone.runtime} />);
  await userEvent.paste(
    screen.getByLabelText('Email address'),
    'sam@example.test',
  );
  await userEvent.press(
    screen.getByRole('button', { name: 'Email me a code' }),
  );
}

test("a wrong code shows the server's message", async () => {
  await submitEmail();

  await userEvent.paste(await screen.findByLabelText('Code'), '000000');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

test('the typed address is kept when the server refuses', async () => {
  phone.api.isRefusing = true;

  await submitEmail();
  await screen.findByText('unavailable');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
    'sam@example.test',
  );
});
