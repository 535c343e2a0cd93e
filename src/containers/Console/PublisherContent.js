import { useState } from 'react';

import SegmentedTabs from '../../components/SegmentedTabs';
import PublisherEvents from '../Events/PublisherEvents';
import PublisherActions from './PublisherActions';

const TABS = [
  { value: 'actions', label: 'Actions' },
  { value: 'events', label: 'Events' },
];

const PublisherContent = ({ publisherId }) => {
  const [tab, setTab] = useState('actions');
  return (
    <>
      <SegmentedTabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'actions' ? (
        <PublisherActions publisherId={publisherId} />
      ) : (
        <PublisherEvents publisherId={publisherId} />
      )}
    </>
  );
};

export default PublisherContent;
