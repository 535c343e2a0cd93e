import { StyleSheet } from 'react-native';

import SecondaryText from '../../components/SecondaryText';
import VisibilityPicker from '../../components/VisibilityPicker';
import ChannelButton from './ChannelButton';
import ChannelButtonRow from './ChannelButtonRow';

const ActionFooter = ({ options, participation }) => {
  const { state, visibility, setVisibility } = participation;
  const [mainOption, ...otherOptions] = options;
  return (
    <>
      {state === 'published' && (
        <VisibilityPicker
          value={visibility}
          onChange={setVisibility}
          style={styles.picker}
        />
      )}
      {state === 'closed' && (
        <SecondaryText style={styles.message}>
          This action has ended.
        </SecondaryText>
      )}
      <ChannelButton
        isPrimary
        option={mainOption}
        participation={participation}
      />
      <ChannelButtonRow options={otherOptions} participation={participation} />
    </>
  );
};

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
  // The picker's touch area supplies the spacing around it.
  picker: { marginTop: -12, marginBottom: -8 },
});

export default ActionFooter;
