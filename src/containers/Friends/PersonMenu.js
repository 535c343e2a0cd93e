import { useNavigation } from '@react-navigation/native';

import OverflowMenu from '../../components/OverflowMenu';

/** `actions` is the result of useRelationshipActions for `person`. */
const PersonMenu = ({ person, actions }) => {
  const navigation = useNavigation();
  const { id, displayName, relationship } = person;

  const openReport = () =>
    navigation.navigate('Report', {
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
    { title: 'Report', icon: 'flag-outline', onPress: openReport },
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
