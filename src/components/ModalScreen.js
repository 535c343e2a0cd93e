import Overlay from './Overlay';
import Screen from './Screen';

/** A full screen over the current one, for pickers that return a value to a form. */
const ModalScreen = ({ onClose, ...screenProps }) => (
  <Overlay label={screenProps.title} onClose={onClose}>
    <Screen onBack={onClose} {...screenProps} />
  </Overlay>
);

export default ModalScreen;
