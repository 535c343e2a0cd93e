import ButtonRow from '../../components/ButtonRow';
import ChannelButton from './ChannelButton';

// The website's long label goes last, so that the short ones share a line.
function orderOptions(options) {
  return [
    ...options.filter(({ channel }) => channel !== 'website'),
    ...options.filter(({ channel }) => channel === 'website'),
  ];
}

const ChannelButtonRow = ({ options, participation }) =>
  options.length === 0 ? null : (
    <ButtonRow>
      {orderOptions(options).map(option => (
        <ChannelButton
          key={option.channel}
          option={option}
          participation={participation}
        />
      ))}
    </ButtonRow>
  );

export default ChannelButtonRow;
