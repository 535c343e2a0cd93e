import { useNavigation } from '@react-navigation/native';
import { getActionState } from '@townbell/common/actionState.js';
import { LETTER_METHODS } from '@townbell/common/letters.js';
import { useState } from 'react';

import { useProfilePrompt } from '../../components/useProfilePrompt';
import { useOwnCompletions } from '../../store/completions';
import { startContact } from '../../store/contactFlow';
import { useCurrentTime } from '../../store/currentTime';
import { getMyOfficials } from '../../store/officials';
import { useIsOffline } from '../../store/reachability';
import { useRuntime } from '../../store/runtimeContext';
import { useUser } from '../../store/session';
import { listTargets, useTargets } from '../../store/targets';
import { useToast } from '../../store/toast';
import {
  getChannelMethod,
  isAddressNeeded,
  planContacts,
} from '../../utils/targets';

const OFFLINE_CHANNELS = ['call', 'tweet'];

function isZipNeeded(action, channel, user) {
  const needsAddress = isAddressNeeded(action, user);
  if (channel === 'call') {
    return needsAddress;
  }
  if (channel === 'tweet') {
    return needsAddress || action.tweetText.includes('{zip}');
  }
  return LETTER_METHODS.includes(getChannelMethod(channel));
}

/** Holds what the user can do and has done on `action`, and starts each method. */
export function useParticipation(action) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const user = useUser();
  const now = useCurrentTime();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const requestProfile = useProfilePrompt();
  const completions = useOwnCompletions(action);
  const { targets, delegationQuery } = useTargets(action);
  const [visibility, setVisibility] = useState(user.visibilityDefault);
  const state = getActionState(action, now);

  function openChannel(channel, officials, office) {
    if (LETTER_METHODS.includes(channel)) {
      navigation.navigate('Letter', {
        actionId: action.id,
        method: channel,
        visibility,
        officialId: officials.length === 1 ? officials[0].id : undefined,
      });
      return;
    }
    startContact(runtime, {
      action,
      method: getChannelMethod(channel),
      officials,
      office,
      visibility,
      previousCompletions: completions,
    });
  }

  function contactRemainingTargets(channel, profile) {
    // The profile prompt may have just set the address, so `targets` can be stale.
    const { officials } = planContacts(channel, {
      action,
      targets: listTargets(
        action,
        profile,
        getMyOfficials(runtime.queryClient),
      ),
      completions,
      now,
    });
    if (officials.length > 0) {
      openChannel(channel, officials);
    } else if (channel === 'email') {
      contactRemainingTargets('website', profile);
    } else {
      showToast({ message: "Your officials can't be reached that way." });
    }
  }

  /** Starts `channel` for one `official`, or for all who remain. */
  async function startChannel(channel, { official, office } = {}) {
    // A profile cannot be saved offline, so MissingNameNotice asks afterwards.
    const profile =
      isOffline && !isAddressNeeded(action, user)
        ? user
        : await requestProfile({
            needsZip: isZipNeeded(action, channel, user),
          });
    if (!profile) {
      return;
    }
    if (channel === 'petition') {
      navigation.navigate('SignPetition', { actionId: action.id, visibility });
    } else if (channel === 'donate') {
      openChannel(channel, []);
    } else if (official) {
      openChannel(channel, [official], office);
    } else {
      contactRemainingTargets(channel, profile);
    }
  }

  return {
    action,
    state,
    user,
    now,
    targets,
    delegationQuery,
    completions,
    visibility,
    setVisibility,
    startChannel,
    isChannelDisabled: channel =>
      state !== 'published' ||
      (isOffline && !OFFLINE_CHANNELS.includes(channel)),
  };
}
