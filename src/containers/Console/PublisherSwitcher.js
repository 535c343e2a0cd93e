import { formatQuantity } from '@townbell/common/text.js';
import { useState } from 'react';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import OptionPicker from '../../components/forms/OptionPicker';
import Row from '../../components/Row';

function describeStatus({ status, followerCount }) {
  return {
    verified: formatQuantity(followerCount, 'follower'),
    pending: 'Application in review',
    declined: 'Application declined',
  }[status];
}

const PublisherSwitcher = ({ publishers, publisher, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const options = publishers.map(option => ({
    value: option.id,
    label: option.name,
    description: describeStatus(option),
  }));
  const switchButton = (
    <Button
      variant="text"
      aria-label="Switch publisher"
      onPress={() => setIsOpen(true)}>
      Switch
    </Button>
  );

  return (
    <>
      <Row
        title={publisher.name}
        maxTitleLineCount={1}
        description={describeStatus(publisher)}
        leading={<Avatar name={publisher.name} />}
        trailing={publishers.length > 1 && switchButton}
      />
      {isOpen && (
        <OptionPicker
          title="Your publishers"
          options={options}
          value={publisher.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default PublisherSwitcher;
