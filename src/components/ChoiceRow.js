import { useTheme } from 'react-native-paper';

import Icon from './Icon';
import Row from './Row';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
};

/** A row that is one checkbox or radio button, as `role` says. */
const ChoiceRow = ({ role, isChecked, ...props }) => {
  const { colors } = useTheme();
  const indicator = (
    <Icon
      name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      color={isChecked && !props.disabled ? colors.primary : colors.outline}
    />
  );
  return (
    <Row role={role} aria-checked={isChecked} trailing={indicator} {...props} />
  );
};

export default ChoiceRow;
