import {
  getStateFromPath,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { LINK_PREFIX } from '@townbell/common/links.js';
import { idSchema } from '@townbell/common/schemas/fields.js';
import { useAtom } from 'jotai';
import { useEffect } from 'react';

import { pendingLinkAtom } from '../store/links';

// Links come from other apps, so the only parameters they may carry are ids.
function findLinkedRoute(url, screens) {
  const [path] = url.slice(LINK_PREFIX.length).match(/^[\w/-]*/);
  const pathsByName = Object.fromEntries(
    screens
      .filter(screen => screen.path)
      .map(screen => [screen.name, screen.path]),
  );
  const route = getStateFromPath(path, { screens: pathsByName })?.routes[0];
  const hasOnlyIds = Object.values(route?.params ?? {}).every(
    value => idSchema.safeParse(value).success,
  );
  return route && Object.hasOwn(pathsByName, route.name) && hasOnlyIds
    ? route
    : null;
}

function isSameRoute(left, right) {
  return (
    left?.name === right.name &&
    JSON.stringify(left.params) === JSON.stringify(right.params)
  );
}

/** Opens the screen that a link or a notification named. */
const PendingLinkOpener = ({ screens }) => {
  const navigation = useNavigation();
  const [pendingLink, setPendingLink] = useAtom(pendingLinkAtom);

  useEffect(() => {
    if (!pendingLink) {
      return;
    }
    setPendingLink(null);
    const route = findLinkedRoute(pendingLink, screens);
    if (route && !isSameRoute(navigation.getCurrentRoute(), route)) {
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  }, [pendingLink, setPendingLink, navigation, screens]);

  return null;
};

export default PendingLinkOpener;
