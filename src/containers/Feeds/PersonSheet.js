import { useNavigation } from '@react-navigation/native';

import MenuSheet from '../../components/MenuSheet';
import { useRelationshipActions } from '../../store/relationshipActions';

const PersonSheet = ({ person, onClose }) => {
  const navigation = useNavigation();
  const { blockPerson } = useRelationshipActions(person);

  const openReport = () =>
    navigation.navigate('Report', {
      targetType: 'user',
      targetId: person.id,
      name: person.displayName,
    });

  return (
    <MenuSheet
      title={person.displayName}
      onClose={onClose}
      items={[
        { title: 'Block', icon: 'cancel', onPress: blockPerson },
        { title: 'Report', icon: 'flag-outline', onPress: openReport },
      ]}
    />
  );
};

export default PersonSheet;
