import { Modal } from 'react-native';

import Screen from './Screen';

/** A full screen over the current one, for pickers that return a value to a form. */
const ModalScreen = ({ onClose, ...screenProps }) => (
  <Modal
    aria-label={screenProps.title}
    animationType="slide"
    statusBarTranslucent
    navigationBarTranslucent
    onRequestClose={onClose}>
    <Screen onBack={onClose} {...screenProps} />
  </Modal>
);

export default ModalScreen;
