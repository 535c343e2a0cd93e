import OverflowMenu from '../../components/OverflowMenu';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useRefetchOnFocus } from '../../components/useRefetchOnFocus';
import {
  useOwnPublishers,
  useSelectedPublisherId,
} from '../../store/ownPublishers';
import ApplicationStatus from './ApplicationStatus';
import PublisherContent from './PublisherContent';
import PublisherIntroduction from './PublisherIntroduction';
import PublisherSwitcher from './PublisherSwitcher';

function listMenuItems(navigation, publisher) {
  const params = { publisherId: publisher.id };
  const profileItems = [
    {
      title: 'Edit profile',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('PublisherProfileForm', params),
    },
    {
      title: 'View public profile',
      icon: 'eye-outline',
      onPress: () => navigation.navigate('Publisher', params),
    },
  ];
  const applyItem = {
    title: 'Apply for another publisher',
    icon: 'plus',
    onPress: () => navigation.navigate('PublisherApplication'),
  };
  return publisher.verified ? [...profileItems, applyItem] : [applyItem];
}

const PublisherConsole = ({ navigation }) => {
  const query = useOwnPublishers();
  const [selectedId, setSelectedId] = useSelectedPublisherId();
  const publishers = query.data;
  useRefetchOnFocus(query.refetch);

  if (!publishers) {
    return (
      <Screen title="Publisher Console">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (publishers.length === 0) {
    return <PublisherIntroduction />;
  }

  const publisher =
    publishers.find(({ id }) => id === selectedId) ?? publishers[0];
  return (
    <Screen
      title="Publisher Console"
      actions={
        <OverflowMenu
          title={publisher.name}
          items={listMenuItems(navigation, publisher)}
        />
      }>
      <PublisherSwitcher
        publishers={publishers}
        publisher={publisher}
        onChange={setSelectedId}
      />
      {publisher.verified ? (
        <PublisherContent key={publisher.id} publisherId={publisher.id} />
      ) : (
        <ApplicationStatus application={publisher} />
      )}
    </Screen>
  );
};

export default PublisherConsole;
