import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { loadRootComponent } from './support/entryPoint';

jest.useFakeTimers();

// Outside the test, so that a cold transform does not count toward its timeout.
const Root = loadRootComponent();

function simulateAppState(appState) {
  AppState.currentState = appState;
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener(appState),
  );
}

test('an app launched in the background of a locked phone opens on Welcome', async () => {
  const { getGenericPassword } = jest.requireMock('react-native-keychain');
  getGenericPassword.mockRejectedValue(new Error('Keychain is locked'));
  simulateAppState('background');
  await renderAsync(<Root />);

  getGenericPassword.mockResolvedValue(false);
  await act(async () => simulateAppState('active'));

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
