import { useNavigation } from '@react-navigation/native';

import OverflowMenu from '../../components/OverflowMenu';
import { buildReportMenuItem } from '../../utils/reportMenuItem';

/** `actions` is the result of useRelationshipActions for `person`. */
const PersonMenu = ({ person, actions }) => {
  const navigation = useNavigation();
  const { id, displayName, relationship } = person;

  const reportItem = buildReportMenuItem(navigation, {
    targetType: 'user',
    targetId: id,
    name: displayName,
  });

  const items = [
    relationship === 'outgoing' && {
      title: 'Cancel request',
      icon: 'account-remove-outline',
      onPress: actions.cancelRequest,
    },
    relationship === 'friend' && {
      title: 'Unfriend',
      icon: 'account-minus-outline',
      onPress: actions.unfriendPerson,
    },
    { title: 'Block', icon: 'cancel', onPress: actions.blockPerson },
    reportItem,
  ].filter(Boolean);

  return (
    <OverflowMenu
      label={`Options for ${displayName}`}
      title={displayName}
      items={items}
    />
  );
};

export default PersonMenu;
