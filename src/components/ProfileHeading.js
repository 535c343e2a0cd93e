import { StyleSheet, View } from 'react-native';

import Avatar from './Avatar';
import Headline from './Headline';
import { useIsTextLarge } from './useIsTextLarge';

/** A large avatar with `title`. `children` go below the title. */
const ProfileHeading = ({ title, avatarName = title, children }) => {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={isTextLarge ? styles.column : styles.row}>
      <Avatar name={avatarName} size={64} />
      <View style={styles.texts}>
        <Headline>{title}</Headline>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  column: { gap: 8 },
  texts: { flexShrink: 1 },
});

export default ProfileHeading;
