import { isAllowedDonationUrl, parseHttpsUrl } from '@townbell/common/urls.js';

import Notice from '../../components/Notice';

const DonationSection = ({ participation: { action, completions } }) => {
  if (!isAllowedDonationUrl(action.donateUrl, action.publisher.domains)) {
    return (
      <Notice
        message={`Donating is unavailable, because the link isn't on a website approved for ${action.publisher.name}.`}
      />
    );
  }
  const { hostname } = parseHttpsUrl(action.donateUrl);
  return completions.some(({ method }) => method === 'donate') ? (
    <Notice tone="done" icon="check" message={`You donated on ${hostname}.`} />
  ) : (
    <Notice
      icon="lock-outline"
      message={`Donations are made on ${hostname}. Townbell never sees the amount or your card.`}
    />
  );
};

export default DonationSection;
