import { useTheme } from 'react-native-paper';

import Icon from './Icon';
import Row from './Row';
import { useUrlOpener } from './useUrlOpener';

/** Shows the host of `url`, and opens the page in the phone's browser. */
const WebsiteRow = ({ url }) => {
  const openUrl = useUrlOpener();
  const { colors } = useTheme();

  return (
    <Row
      role="link"
      icon="web"
      title="Website"
      description={new URL(url).hostname}
      trailing={
        <Icon name="open-in-new" size={20} color={colors.onSurfaceVariant} />
      }
      onPress={() => openUrl(url)}
    />
  );
};

export default WebsiteRow;
