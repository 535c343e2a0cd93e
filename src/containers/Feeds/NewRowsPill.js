import { formatCount } from '@townbell/common/text.js';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';

const NewRowsPill = ({ count, isExact, onPress }) => (
  <Button icon="arrow-up" onPress={onPress} style={styles.pill}>
    {`${formatCount(count)}${isExact ? '' : '+'} new`}
  </Button>
);

const styles = StyleSheet.create({
  pill: { position: 'absolute', top: 8, alignSelf: 'center', minHeight: 44 },
});

export default NewRowsPill;
