import { Switch } from 'react-native-paper';

import Row from './Row';

const SwitchRow = ({
  title,
  label = title,
  value,
  onValueChange,
  disabled,
  ...props
}) => (
  <Row
    title={title}
    trailing={
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        hitSlop={12}
      />
    }
    {...props}
  />
);

export default SwitchRow;
