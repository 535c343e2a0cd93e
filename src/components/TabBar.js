import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { FONTS } from '../theme';
import Icon from './Icon';

const TabButton = ({ title, icons, isFocused, onPress }) => {
  const { colors } = useTheme();
  const color = isFocused ? colors.onPrimaryContainer : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      role="tab"
      aria-selected={isFocused}
      borderless
      onPress={onPress}
      style={styles.tab}>
      <View style={styles.content}>
        <View
          style={[
            styles.indicator,
            {
              backgroundColor: isFocused
                ? colors.primaryContainer
                : colors.surface,
            },
          ]}>
          <Icon
            name={isFocused ? icons.focused : icons.unfocused}
            color={color}
          />
        </View>
        {/* Like the system tab bars, five labels have no room to scale. */}
        <Text
          variant="labelSmall"
          allowFontScaling={false}
          numberOfLines={1}
          style={[isFocused ? FONTS.bold : FONTS.regular, { color }]}>
          {title}
        </Text>
      </View>
    </TouchableRipple>
  );
};

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { colors } = useTheme();

  const selectTab = route => {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}>
      {state.routes.map((route, index) => {
        const { title, icons } = descriptors[route.key].options;
        return (
          <TabButton
            key={route.key}
            title={title}
            icons={icons}
            isFocused={index === state.index}
            onPress={() => selectTab(route)}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, borderRadius: 16 },
  content: { alignItems: 'center', gap: 4, paddingVertical: 8 },
  indicator: {
    width: 56,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default TabBar;
