import { render, screen, userEvent } from '@testing-library/react-native';

import Launcher from '../../../src/Launcher';
import { setUpTestPhone } from './support/testPhone';

const phone = setUpTestPhone();

jest.useFakeTimers();

test('a launch that the keychain refuses can be retried', async () => {
  const loadRuntime = jest
    .fn()
    .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'))
    .mockResolvedValue(phone.runtime);
  render(
    <Launcher loadRuntime={loadRuntime} hideSplash={phone.device.hideSplash} />,
  );

  await userEvent.press(
    await screen.findByRole('button', { name: 'Reopen Townbell' }),
  );

  expect(
    await screen.findByText('Sign in or create an account'),
  ).toBeOnTheScreen();
});
