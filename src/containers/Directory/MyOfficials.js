import {
  formatPhoneNumber,
  listCallableOffices,
} from '@townbell/common/officials.js';

import Button from '../../components/Button';
import Card from '../../components/Card';
import DelegationNotices from '../../components/DelegationNotices';
import EmptyState from '../../components/EmptyState';
import LinkRow from '../../components/LinkRow';
import Notice from '../../components/Notice';
import OfficialRow from '../../components/OfficialRow';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import { useMyOfficials } from '../../store/officials';
import { useUser } from '../../store/session';
import { formatDirectoryDate } from './formatDirectoryDate';

const OfficialLink = ({ official, onPress }) => {
  const [office] = listCallableOffices(official);
  return (
    <OfficialRow component={LinkRow} official={official} onPress={onPress}>
      {office && (
        <SecondaryText>{formatPhoneNumber(office.phone)}</SecondaryText>
      )}
    </OfficialRow>
  );
};

const Delegation = ({ delegation, onOpenOfficial }) => {
  const { items, state, district, asOf } = delegation;
  if (state === null) {
    return (
      <EmptyState
        icon="bank-outline"
        title="Find your officials"
        message="Tell us where you live to see who speaks for you in Congress."
      />
    );
  }
  return (
    <>
      {items.length > 0 && (
        <Card hasRows>
          {items.map(official => (
            <OfficialLink
              key={official.id}
              official={official}
              onPress={() => onOpenOfficial(official)}
            />
          ))}
        </Card>
      )}
      <DelegationNotices delegation={delegation} />
      {district === null && (
        <Notice
          tone="urgent"
          message="Your ZIP code doesn't point to a single district. Choose yours to add your House member."
        />
      )}
      {asOf && (
        <SecondaryText variant="bodySmall">
          Directory as of {formatDirectoryDate(asOf)}
        </SecondaryText>
      )}
    </>
  );
};

const AddressButton = ({ district, onPress }) => {
  const { zip } = useUser();
  if (district !== null) {
    return (
      <Button variant="tonal" onPress={onPress}>
        Change address or district
      </Button>
    );
  }
  return (
    <Button onPress={onPress}>
      {zip ? 'Choose your district' : 'Add your ZIP code'}
    </Button>
  );
};

const MyOfficials = ({ navigation }) => {
  const query = useMyOfficials();
  const delegation = query.data;
  const footer = delegation && (
    <AddressButton
      district={delegation.district}
      onPress={() => navigation.navigate('Address')}
    />
  );

  return (
    <Screen title="My officials" footer={footer}>
      <ScrollContent>
        {delegation ? (
          <Delegation
            delegation={delegation}
            onOpenOfficial={official =>
              navigation.navigate('OfficialContacts', { official })
            }
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default MyOfficials;
