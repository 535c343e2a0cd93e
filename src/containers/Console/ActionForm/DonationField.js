import { formatList } from '@townbell/common/text.js';

import TextField from '../../../components/forms/TextField';
import { useOwnPublisher } from '../../../store/ownPublishers';
import { FIELD_LABELS } from './fieldLabels';

const DonationField = ({ control, publisherId }) => {
  const domains = useOwnPublisher(publisherId)?.domains ?? [];
  const hint =
    domains.length > 0
      ? `Your approved domains: ${formatList(domains)}.`
      : 'Donation pages need a domain that an admin has approved.';
  return (
    <TextField
      control={control}
      name="donateUrl"
      label={FIELD_LABELS.donateUrl}
      hint={hint}
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
};

export default DonationField;
