import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { VISIBILITY_LABELS } from '../utils/labels';
import Icon from './Icon';
import SecondaryText from './SecondaryText';
import VisibilitySheet from './VisibilitySheet';

const AUDIENCE_TEXTS = {
  public: 'Visible to Everyone',
  friends: 'Visible to Friends',
  private: 'Visible only to you',
};

/** Says who will see an activity, and opens the choice. */
const VisibilityPicker = ({
  value,
  onChange,
  disabled = false,
  isInFooter = false,
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const { colors } = useTheme();
  return (
    <>
      <TouchableRipple
        role="button"
        borderless
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[styles.button, isInFooter && styles.footerButton]}>
        <View style={styles.content}>
          <Icon
            name={VISIBILITY_LABELS[value].icon}
            size={18}
            color={colors.onSurfaceVariant}
          />
          <SecondaryText style={styles.label}>
            {AUDIENCE_TEXTS[value]}
          </SecondaryText>
          {!disabled && (
            <Icon name="menu-down" size={20} color={colors.onSurfaceVariant} />
          )}
        </View>
      </TouchableRipple>
      {isOpen && (
        <VisibilitySheet
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: 12,
  },
  // The touch area supplies the spacing around it.
  footerButton: { marginVertical: -8 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});

export default VisibilityPicker;
