import { useEffect, useState } from 'react';

import Button from '../../components/Button';
import OverflowMenu from '../../components/OverflowMenu';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { useRefetchOnFocus } from '../../components/useRefetchOnFocus';
import {
  useOwnPublishers,
  useSelectedPublisherId,
} from '../../store/ownPublishers';
import ApplicationStatus from './ApplicationStatus';
import PublisherActions from './PublisherActions';
import PublisherEvents from './PublisherEvents';
import PublisherIntroduction from './PublisherIntroduction';
import PublisherSwitcher from './PublisherSwitcher';

const TABS = [
  {
    value: 'actions',
    label: 'Actions',
    List: PublisherActions,
    createLabel: 'New action',
    formScreenName: 'ActionEditor',
  },
  {
    value: 'events',
    label: 'Events',
    List: PublisherEvents,
    createLabel: 'New event',
    formScreenName: 'EventEditor',
  },
];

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

const PublisherConsole = ({ navigation, route }) => {
  const linkedId = route.params?.publisherId;
  const query = useOwnPublishers();
  const [selectedId, setSelectedId] = useSelectedPublisherId();
  const [tabValue, setTabValue] = useState('actions');
  const publishers = query.data;
  useRefetchOnFocus(query.refetch);

  useEffect(() => {
    if (linkedId) {
      setSelectedId(linkedId);
    }
  }, [linkedId, setSelectedId]);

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
  const { List, createLabel, formScreenName } = TABS.find(
    tab => tab.value === tabValue,
  );
  const createButton = (
    <Button
      icon="plus"
      onPress={() =>
        navigation.navigate(formScreenName, { publisherId: publisher.id })
      }>
      {createLabel}
    </Button>
  );

  return (
    <Screen
      title="Publisher Console"
      footer={publisher.verified && createButton}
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
        <>
          <SegmentedTabs tabs={TABS} value={tabValue} onChange={setTabValue} />
          <List key={publisher.id} publisherId={publisher.id} />
        </>
      ) : (
        <ApplicationStatus application={publisher} />
      )}
    </Screen>
  );
};

export default PublisherConsole;
