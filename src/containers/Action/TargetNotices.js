import { useNavigation } from '@react-navigation/native';
import { hasSenators } from '@townbell/common/states.js';
import { isChamberTargeted } from '@townbell/common/targets.js';

import Button from '../../components/Button';
import DelegationNotices from '../../components/DelegationNotices';
import InlineQueryFallback from '../../components/InlineQueryFallback';
import Notice from '../../components/Notice';

const AddressNotice = ({ message, buttonLabel }) => {
  const navigation = useNavigation();
  return (
    <Notice tone="info" icon="map-marker-outline" message={message}>
      <Button variant="text" onPress={() => navigation.navigate('Address')}>
        {buttonLabel}
      </Button>
    </Notice>
  );
};

/** Explains why officials whom the user might expect are not listed. */
const TargetNotices = ({ participation }) => {
  const { action, user, targets, delegationQuery } = participation;
  const delegation = delegationQuery.data;
  if (action.targetMode === 'specific') {
    return targets.length === 0 ? (
      <Notice message="This action names nobody who is in office now." />
    ) : null;
  }
  if (!user.state) {
    return (
      <AddressNotice
        message="Tell us where you live to see who represents you."
        buttonLabel="Find my officials"
      />
    );
  }
  if (!delegation) {
    return <InlineQueryFallback query={delegationQuery} />;
  }

  const vacantSeats = delegation.vacantSeats.filter(seat =>
    isChamberTargeted(action, seat.chamber),
  );
  return (
    <>
      {user.district === null && isChamberTargeted(action, 'house') && (
        <AddressNotice
          message="Your House member is missing because we don't know your district."
          buttonLabel="Choose my district"
        />
      )}
      {action.chamber === 'senate' && (
        <Notice message="This action is for the Senate only, so your House member isn't listed." />
      )}
      {action.chamber === 'house' && hasSenators(user.state) && (
        <Notice message="This action is for the House only, so your senators aren't listed." />
      )}
      <DelegationNotices delegation={{ ...delegation, vacantSeats }} />
    </>
  );
};

export default TargetNotices;
