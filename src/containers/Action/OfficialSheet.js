import {
  formatOfficialName,
  listCallableOffices,
} from '@townbell/common/officials.js';

import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { canUseChannel, CONTACT_CHANNELS } from '../../utils/targets';
import { CHANNEL_LABELS } from './channelOptions';
import OfficeRows from './OfficeRows';
import Script from './Script';

/** One official's script, and every way to reach them that works right now. */
const OfficialSheet = ({ official, participation, onClose }) => {
  const { action, isChannelDisabled, startChannel } = participation;
  const channels = CONTACT_CHANNELS.filter(
    channel =>
      canUseChannel(action, official, channel) && !isChannelDisabled(channel),
  );

  const selectChannel = (channel, office) => {
    onClose();
    startChannel(channel, { official, office });
  };

  const renderChannel = channel =>
    channel === 'call' ? (
      <OfficeRows
        key={channel}
        offices={listCallableOffices(official)}
        onSelect={office => selectChannel(channel, office)}
      />
    ) : (
      <Row
        key={channel}
        icon={CHANNEL_LABELS[channel].icon}
        title={CHANNEL_LABELS[channel].name}
        description={channel === 'tweet' ? `@${official.socialHandle}` : null}
        onPress={() => selectChannel(channel)}
      />
    );

  return (
    <Sheet title={formatOfficialName(official)} onClose={onClose}>
      {channels.includes('call') && (
        <Script template={action.script} official={official} />
      )}
      {channels.length > 0 ? (
        <Card hasRows>{channels.map(renderChannel)}</Card>
      ) : (
        <Notice message="There's no way to reach this official through this action right now." />
      )}
    </Sheet>
  );
};

export default OfficialSheet;
