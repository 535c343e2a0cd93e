import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Avatar from '../../components/Avatar';
import EmptyState from '../../components/EmptyState';
import LinkRow from '../../components/LinkRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SegmentedTabs from '../../components/SegmentedTabs';
import { usePublisherSearch } from '../../store/publishers';
import { useReviewQueue } from '../../store/verification';
import { formatDate } from '../../utils/dates';
import { PUBLISHER_TYPE_LABELS } from '../../utils/labels';

const TABS = [
  { value: 'queue', label: 'To review' },
  { value: 'verified', label: 'Verified' },
];

function describeRequest({ verified, type, createdAt }) {
  return verified
    ? 'Wants to change donation domains'
    : `${PUBLISHER_TYPE_LABELS[type]} · Applied ${formatDate(createdAt)}`;
}

const PublisherLink = ({ publisher, description }) => {
  const navigation = useNavigation();
  return (
    <LinkRow
      title={publisher.name}
      description={description}
      leading={<Avatar name={publisher.name} />}
      onPress={() =>
        navigation.navigate('AdminPublisher', { publisherId: publisher.id })
      }
    />
  );
};

const ReviewQueue = () => {
  const query = useReviewQueue();
  return (
    <QueryList
      query={query}
      renderItem={publisher => (
        <PublisherLink
          publisher={publisher}
          description={describeRequest(publisher)}
        />
      )}
      empty={
        <EmptyState
          icon="check-all"
          title="Nothing to review"
          message="New applications and changes of donation domains appear here."
        />
      }
    />
  );
};

const VerifiedPublishers = () => {
  const [searchText, setSearchText] = useState('');
  const query = usePublisherSearch(searchText);
  return (
    <>
      <SearchField label="Search publishers" onSearch={setSearchText} />
      <QueryList
        query={query}
        renderItem={publisher => (
          <PublisherLink
            publisher={publisher}
            description={PUBLISHER_TYPE_LABELS[publisher.type]}
          />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title="No publishers found"
            message="Those who are not verified yet are under To review."
          />
        }
      />
    </>
  );
};

const Verification = () => {
  const [tab, setTab] = useState('queue');
  return (
    <Screen title="Publishers">
      <SegmentedTabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'queue' ? <ReviewQueue /> : <VerifiedPublishers />}
    </Screen>
  );
};

export default Verification;
