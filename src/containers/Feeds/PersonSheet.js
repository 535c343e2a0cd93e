import { useNavigation } from '@react-navigation/native';

import MenuSheet from '../../components/MenuSheet';
import { useRelationshipActions } from '../../store/relationshipActions';
import { buildReportMenuItem } from '../../utils/reportMenuItem';

const PersonSheet = ({ person, onClose }) => {
  const navigation = useNavigation();
  const { blockPerson } = useRelationshipActions(person);

  const reportItem = buildReportMenuItem(navigation, {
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
        reportItem,
      ]}
    />
  );
};

export default PersonSheet;
