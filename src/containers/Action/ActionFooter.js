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
          isInFooter
          value={visibility}
          onChange={setVisibility}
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
});

export default ActionFooter;
