import { useTheme } from 'react-native-paper';

import Icon from './Icon';
import Row from './Row';

/** A row that leads to another screen. */
const LinkRow = props => {
  const { colors } = useTheme();
  return (
    <Row
      trailing={<Icon name="chevron-right" color={colors.onSurfaceVariant} />}
      {...props}
    />
  );
};

export default LinkRow;
