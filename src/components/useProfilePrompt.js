import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';

import { userAtom } from '../store/session';

function isProfileComplete(user, needsZip) {
  return Boolean(user.displayName && (!needsZip || (user.zip && user.state)));
}

function waitForFocus(navigation) {
  return new Promise(resolve => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Returns `requestProfile({ needsZip })`. It asks for whatever the profile lacks
 * and resolves, back on this screen, to the User, or to null if they declined.
 */
export function useProfilePrompt() {
  const navigation = useNavigation();
  const store = useStore();

  return async function requestProfile({ needsZip = false } = {}) {
    const getCompleteProfile = () => {
      const user = store.get(userAtom);
      return isProfileComplete(user, needsZip) ? user : null;
    };
    // A second tap finds the prompt already open, and must not act twice.
    if (!getCompleteProfile() && navigation.isFocused()) {
      const focus = waitForFocus(navigation);
      navigation.navigate('ProfilePrompt', { needsZip });
      await focus;
    }
    return getCompleteProfile();
  };
}
