import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

// Decorative: the control that holds an icon carries the label.
const Icon = ({ name, color, size = 24 }) => (
  <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />
);

export default Icon;
