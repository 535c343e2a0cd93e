import { useNavigation } from '@react-navigation/native';
import { buildActionLink } from '@townbell/common/links.js';

import IconButton from '../../components/IconButton';
import OverflowMenu from '../../components/OverflowMenu';
import { useDevice } from '../../store/runtimeContext';
import { buildReportMenuItem } from '../../utils/reportMenuItem';

const ActionMenu = ({ action: { id, title, publisher } }) => {
  const navigation = useNavigation();
  const { shareText } = useDevice();

  const items = [
    {
      title: `About ${publisher.name}`,
      icon: 'information-outline',
      onPress: () =>
        navigation.navigate('Publisher', { publisherId: publisher.id }),
    },
    buildReportMenuItem(navigation, {
      targetType: 'action',
      targetId: id,
      name: title,
    }),
  ];

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share this action"
        onPress={() =>
          shareText({ title, message: `${title}\n${buildActionLink(id)}` })
        }
      />
      <OverflowMenu items={items} />
    </>
  );
};

export default ActionMenu;
