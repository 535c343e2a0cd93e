import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import Age from '../../components/Age';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import SecondaryText from '../../components/SecondaryText';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { FONTS, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme';
import { describeActivity, getActivityIcon } from '../../utils/activityText';

/** The text opens the action or event; another person's avatar calls `onSelectPerson`. */
const ActivityRow = ({ activity, isOwn, onSelectPerson }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { userId, displayName, actionId, eventId } = activity;

  const openSubject = () =>
    eventId
      ? navigation.navigate('Event', { eventId })
      : navigation.navigate('Action', { actionId });
  const selectPerson = () => onSelectPerson({ id: userId, displayName });

  return (
    <View style={styles.row}>
      <View style={styles.avatar}>
        <Avatar name={displayName} />
        {/* A sibling, so that the initials are not the button's visible label. */}
        {!isOwn && (
          <TouchableRipple
            role="button"
            aria-label={`Options for ${displayName}`}
            borderless
            onPress={selectPerson}
            style={[StyleSheet.absoluteFill, styles.avatarButton]}>
            <View />
          </TouchableRipple>
        )}
      </View>
      <TouchableRipple
        role="button"
        borderless
        onPress={openSubject}
        onLongPress={isOwn ? undefined : selectPerson}
        style={styles.subject}>
        <View style={isTextLarge ? styles.stackedContent : styles.content}>
          <View style={!isTextLarge && styles.texts}>
            <Text variant="bodyLarge">
              <Text style={FONTS.bold}>{displayName}</Text>{' '}
              {describeActivity(activity)}
            </Text>
            <SecondaryText numberOfLines={2}>{activity.title}</SecondaryText>
          </View>
          <View style={isTextLarge ? styles.detailLine : styles.details}>
            <Age date={activity.shownAt} />
            <Icon
              name={getActivityIcon(activity)}
              size={16}
              color={colors.onSurfaceVariant}
            />
          </View>
        </View>
      </TouchableRipple>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SCREEN_MARGIN - 4,
    paddingRight: SCREEN_MARGIN - 8,
  },
  avatar: { marginTop: 8, padding: 4 },
  avatarButton: { borderRadius: MIN_TOUCH_SIZE / 2 },
  subject: { flex: 1, borderRadius: 12 },
  content: { minHeight: 64, flexDirection: 'row', gap: 12, padding: 8 },
  texts: { flex: 1 },
  details: { alignItems: 'flex-end', gap: 4, paddingTop: 4 },
  stackedContent: { padding: 8 },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});

export default memo(ActivityRow);
