import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider as JotaiProvider } from 'jotai';

import OfflineBanner from '../../../src/components/OfflineBanner';
import { requestServerCheck } from '../../../src/store/reachability';
import { setUpTestPhone } from './support/testPhone';

jest.useFakeTimers();
const phone = setUpTestPhone();

// The clock does not advance, so no automatic retry runs.
const flushRequests = () => act(() => jest.advanceTimersByTimeAsync(0));

beforeEach(async () => {
  await phone.signIn();
  await flushRequests();
  phone.api.isRefusing = true;
  requestServerCheck(phone.runtime.store);
  render(
    <JotaiProvider store={phone.runtime.store}>
      <OfflineBanner />
    </JotaiProvider>,
  );
  await flushRequests();
});

test('"Try again" removes the banner once the server has recovered', async () => {
  phone.api.isRefusing = false;

  fireEvent.press(screen.getByText('Try again'));
  await flushRequests();

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('"Try again" is not offered without a network', async () => {
  act(() => phone.device.simulateNetwork(false));
  await flushRequests();

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});
