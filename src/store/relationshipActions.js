import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import {
  acceptFriendRequest,
  blockUser,
  cancelFriendRequest,
  declineFriendRequest,
  removeFriend,
  sendFriendRequest,
  unblockUser,
} from '../api/friends';
import { useConfirmation } from './confirmation';
import { invalidatePeople } from './friends';
import { useToast } from './toast';

/**
 * Returns the actions on one person, and `isPending`. Each shows its result as
 * a toast; `unfriendPerson` and `blockPerson` ask for confirmation first.
 */
export function useRelationshipActions({ id, displayName }) {
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ sendRequest }) => sendRequest(id),
    onSuccess: (_, { message }) => showToast({ message }),
    onError: error => showToast({ message: error.message }),
    onSettled: () => invalidatePeople(queryClient),
  });

  const createAction = (sendRequest, message, question) => async () => {
    // The search field's keyboard would cover the toast.
    Keyboard.dismiss();
    if (!question || (await requestConfirmation(question))) {
      mutate({ sendRequest, message });
    }
  };

  return {
    isPending,
    addFriend: createAction(
      sendFriendRequest,
      `Request sent to ${displayName}`,
    ),
    acceptRequest: createAction(
      acceptFriendRequest,
      `You and ${displayName} are now friends`,
    ),
    declineRequest: createAction(
      declineFriendRequest,
      `Declined. ${displayName} won't be told.`,
    ),
    cancelRequest: createAction(cancelFriendRequest, 'Request cancelled'),
    unfriendPerson: createAction(
      removeFriend,
      `You unfriended ${displayName}`,
      {
        title: `Unfriend ${displayName}?`,
        message:
          "You'll stop seeing what each of you shares with friends. They won't be told.",
        confirmLabel: 'Unfriend',
        isDestructive: true,
      },
    ),
    blockPerson: createAction(blockUser, `You blocked ${displayName}`, {
      title: `Block ${displayName}?`,
      message:
        "You won't see each other anywhere in Townbell, and any friendship ends. They won't be told. You can unblock them from Me.",
      confirmLabel: 'Block',
      isDestructive: true,
    }),
    unblockPerson: createAction(unblockUser, `You unblocked ${displayName}`),
  };
}
