// Runs once per platform; see `projects` in test/jest.app.config.cjs.
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { HISTORY_LINK } from '@townbell/common/links.js';
import { Linking, Platform } from 'react-native';

import App from '../../../src/App';
import { pendingLinkAtom } from '../../../src/store/links';
import { loadRootComponent } from './support/entryPoint';

jest.useFakeTimers();

// Outside the test, so that a cold transform does not count toward its timeout.
const Root = loadRootComponent();

test(`a first launch on ${Platform.OS} goes from the splash to Welcome`, async () => {
  await renderAsync(<Root />);

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(jest.requireMock('react-native-bootsplash').hide).toHaveBeenCalled();
});

test('a link that reopens the screens in a running process is kept for sign-in', async () => {
  await renderAsync(<Root />);
  await screen.findByLabelText('Email address');
  const { store } = screen.UNSAFE_getByType(App).props.runtime;
  await screen.unmountAsync();
  Linking.getInitialURL.mockResolvedValueOnce(HISTORY_LINK);

  await renderAsync(<Root />);

  await waitFor(() => expect(store.get(pendingLinkAtom)).toBe(HISTORY_LINK));
});
