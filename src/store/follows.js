import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  deleteFollow,
  fetchFollowedPublishers,
  putFollow,
} from '../api/publishers';
import { CACHED } from './cache';
import { useNotificationPrompt } from './notificationPermission';
import { usePagedQuery } from './pagedQuery';
import { useToast } from './toast';

const FOLLOWED_QUERY_KEY = ['publishers', 'followed'];

export function useFollowedPublishers() {
  return usePagedQuery({
    ...CACHED,
    queryKey: FOLLOWED_QUERY_KEY,
    fetchPage: fetchFollowedPublishers,
  });
}

function applyFollow(publisher, { isFollowing, notify }) {
  const countDelta = Number(isFollowing) - Number(publisher.isFollowing);
  const followerCount = publisher.followerCount + countDelta;
  return { ...publisher, isFollowing, notify, followerCount };
}

// Patches in place: a refetch could reorder the rows under the user's thumb.
function setCachedFollow(queryClient, publisherId, follow) {
  const patchPublisher = publisher =>
    publisher.id === publisherId ? applyFollow(publisher, follow) : publisher;
  const patchPage = page => ({
    ...page,
    items: page.items.map(patchPublisher),
  });

  queryClient.setQueriesData({ queryKey: ['publishers'] }, data => {
    if (data?.pages) {
      return { ...data, pages: data.pages.map(patchPage) };
    }
    return data && patchPublisher(data);
  });
}

/** Each function updates the screen at once, and reverts with a toast on failure. */
export function useFollowActions(publisher) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const askForNotifications = useNotificationPrompt();

  const { mutate } = useMutation({
    // Runs one publisher's requests in order, so that the last tap wins.
    scope: { id: `follow:${publisher.id}` },
    mutationFn: ({ follow }) =>
      follow.isFollowing
        ? putFollow(publisher.id, follow.notify)
        : deleteFollow(publisher.id),
    onMutate: ({ follow }) =>
      setCachedFollow(queryClient, publisher.id, follow),
    onSuccess: (response, { follow, previousFollow }) => {
      // A list that was already loading may have overwritten the first patch.
      setCachedFollow(queryClient, publisher.id, follow);
      if (follow.isFollowing !== previousFollow.isFollowing) {
        queryClient.invalidateQueries({ queryKey: FOLLOWED_QUERY_KEY });
        queryClient.invalidateQueries({ queryKey: ['actions', 'for-you'] });
      }
      if (follow.isFollowing && !previousFollow.isFollowing) {
        askForNotifications();
      }
    },
    onError: (error, { previousFollow }) => {
      setCachedFollow(queryClient, publisher.id, previousFollow);
      queryClient.invalidateQueries({ queryKey: ['publishers'] });
      showToast({ message: error.message });
    },
  });

  const changeFollow = follow => mutate({ follow, previousFollow: publisher });
  return {
    followPublisher: () => changeFollow({ isFollowing: true, notify: true }),
    unfollowPublisher: () =>
      changeFollow({ isFollowing: false, notify: false }),
    setNotify: notify => changeFollow({ isFollowing: true, notify }),
  };
}
