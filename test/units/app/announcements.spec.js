import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { Provider as JotaiProvider } from 'jotai';
import { AccessibilityInfo } from 'react-native';

import FieldFrame from '../../../src/components/forms/FieldFrame';
import Notice from '../../../src/components/Notice';
import QueryFallback from '../../../src/components/QueryFallback';
import Toast from '../../../src/components/Toast';
import { toastAtom } from '../../../src/store/toast';
import { setUpTestPhone } from './support/testPhone';

const phone = setUpTestPhone();

jest.useFakeTimers();

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

function renderInApp(element) {
  render(
    <JotaiProvider store={phone.runtime.store}>
      <NavigationContainer>{element}</NavigationContainer>
    </JotaiProvider>,
  );
}

function showToast(message) {
  return act(async () => phone.runtime.store.set(toastAtom, { message }));
}

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

test('a toast is announced', async () => {
  renderInApp(<Toast />);

  await showToast('Draft saved');

  expect(listAnnouncements()).toEqual(['Draft saved']);
});

test('a toast that repeats the visible one is announced again', async () => {
  renderInApp(<Toast />);

  await showToast('Already done');
  await showToast('Already done');

  expect(listAnnouncements()).toEqual(['Already done', 'Already done']);
});

test("a field's error is announced with its label", () => {
  renderInApp(<FieldFrame label="ZIP code" errorMessage="Enter 5 digits." />);

  expect(listAnnouncements()).toEqual(['ZIP code: Enter 5 digits.']);
});

test('an error notice is announced', () => {
  renderInApp(<Notice tone="error" message="This action has closed." />);

  expect(listAnnouncements()).toEqual(['This action has closed.']);
});

test('a neutral notice is not announced', () => {
  renderInApp(<Notice message="This is a draft." />);

  expect(listAnnouncements()).toEqual([]);
});

test('a failed query is announced', () => {
  renderInApp(<QueryFallback query={{ error: new Error('Try later.') }} />);

  expect(listAnnouncements()).toEqual(['Try later.']);
});
