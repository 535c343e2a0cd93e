import { formatOfficialName } from '@townbell/common/officials.js';

import { describeOfficial } from '../utils/seats';
import OfficialAvatar from './OfficialAvatar';
import Row from './Row';

/** `component` is Row or one of its variants, and receives the other props. */
const OfficialRow = ({ official, component: RowComponent = Row, ...props }) => {
  const description = describeOfficial(official);
  return (
    <RowComponent
      title={formatOfficialName(official)}
      description={official.active ? description : `${description} · Inactive`}
      leading={<OfficialAvatar official={official} />}
      {...props}
    />
  );
};

export default OfficialRow;
