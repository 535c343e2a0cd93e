import { MAX_BIO_LENGTH } from '@townbell/common/schemas/publishers.js';

import TextField from '../../components/forms/TextField';

const ProfileFields = ({ control }) => (
  <>
    <TextField
      multiline
      control={control}
      name="bio"
      label="Bio"
      hint={`Shown on your profile. Up to ${MAX_BIO_LENGTH} characters.`}
    />
    <TextField
      control={control}
      name="website"
      label="Website"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
    <TextField
      multiline
      minHeight={72}
      control={control}
      name="domains"
      label="Donation domains (optional)"
      hint="Where your donation pages are, one per line, like give.example.org. An admin approves each change."
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  </>
);

export default ProfileFields;
