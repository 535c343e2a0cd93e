import { formatOfficialName } from '@townbell/common/officials.js';
import { resolveTargets } from '@townbell/common/targets.js';
import { useState } from 'react';

import ChoiceChips from '../../../components/ChoiceChips';
import DelegationNotices from '../../../components/DelegationNotices';
import FieldFrame from '../../../components/forms/FieldFrame';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import Notice from '../../../components/Notice';
import { useDelegation, useOfficial } from '../../../store/officials';
import MessagePreviews from './MessagePreviews';

const TargetMessages = ({ action, user, targets }) => {
  const [officialId, setOfficialId] = useState(null);
  const official = targets.find(({ id }) => id === officialId) ?? targets[0];
  const options = targets.map(target => ({
    value: target.id,
    label: formatOfficialName(target),
  }));
  return (
    <>
      <FieldFrame label="Official">
        <ChoiceChips
          label="Official"
          options={options}
          value={official.id}
          onChange={setOfficialId}
        />
      </FieldFrame>
      <MessagePreviews action={action} user={user} official={official} />
    </>
  );
};

const FirstSpecificTarget = ({ action, user }) => {
  const query = useOfficial(action.targetOfficialIds[0]);
  return query.data ? (
    <TargetMessages action={action} user={user} targets={[query.data]} />
  ) : (
    <InlineQueryFallback query={query} />
  );
};

/** Previews the targets who represent `user`, or else one of the specific targets. */
const TargetPreview = ({ action, user }) => {
  const query = useDelegation(user);
  if (!query.data) {
    return <InlineQueryFallback query={query} />;
  }

  const ownTargets = resolveTargets(action, query.data.items, user);
  const hasSpecificTargets =
    action.targetMode === 'specific' && action.targetOfficialIds.length > 0;
  if (ownTargets.length === 0 && hasSpecificTargets) {
    return <FirstSpecificTarget action={action} user={user} />;
  }
  return (
    <>
      <DelegationNotices delegation={query.data} />
      {ownTargets.length > 0 ? (
        <TargetMessages action={action} user={user} targets={ownTargets} />
      ) : (
        <Notice
          tone="urgent"
          message="People here would have nobody to contact."
        />
      )}
    </>
  );
};

export default TargetPreview;
