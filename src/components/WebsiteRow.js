import { useTheme } from 'react-native-paper';

import { useDevice } from '../store/runtimeContext';
import { useToast } from '../store/toast';
import Icon from './Icon';
import Row from './Row';

/** Shows the host of `url`, and opens the page in the phone's browser. */
const WebsiteRow = ({ url }) => {
  const device = useDevice();
  const showToast = useToast();
  const { colors } = useTheme();
  const openWebsite = () =>
    device
      .openUrl(url)
      .catch(() => showToast({ message: "We couldn't open the website." }));

  return (
    <Row
      role="link"
      icon="web"
      title="Website"
      description={new URL(url).hostname}
      trailing={
        <Icon name="open-in-new" size={20} color={colors.onSurfaceVariant} />
      }
      onPress={openWebsite}
    />
  );
};

export default WebsiteRow;
