import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useBlockedPeople } from '../../store/friends';
import { useIsOffline } from '../../store/reachability';
import { useRelationshipActions } from '../../store/relationshipActions';

const BlockedPersonRow = ({ person }) => {
  const { unblockPerson, isPending } = useRelationshipActions(person);
  const isOffline = useIsOffline();
  return (
    <Row
      title={person.displayName}
      leading={<Avatar name={person.displayName} isNeutral />}
      trailing={
        <Button
          variant="tonal"
          aria-label={`Unblock ${person.displayName}`}
          disabled={isOffline}
          isLoading={isPending}
          onPress={unblockPerson}>
          Unblock
        </Button>
      }
    />
  );
};

const BlockedPeople = () => {
  const query = useBlockedPeople();
  return (
    <Screen title="Blocked people">
      <QueryList
        query={query}
        renderItem={person => <BlockedPersonRow person={person} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="You haven't blocked anyone"
            message="To block someone, open the menu beside their name. You'll stop seeing each other anywhere in Townbell."
          />
        }
      />
    </Screen>
  );
};

export default BlockedPeople;
