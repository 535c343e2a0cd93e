import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import Age from './Age';
import Avatar from './Avatar';
import { useIsTextLarge } from './useIsTextLarge';
import VerifiedBadge from './VerifiedBadge';

const PublisherByline = ({ publisher, publishedAt }) => {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.byline}>
      {!isTextLarge && <Avatar name={publisher.name} size={28} />}
      <View style={styles.identity}>
        <Text variant="titleSmall" numberOfLines={2} style={styles.name}>
          {publisher.name}
        </Text>
        {publisher.verified && <VerifiedBadge />}
      </View>
      {publishedAt && <Age date={publishedAt} />}
    </View>
  );
};

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
});

export default PublisherByline;
