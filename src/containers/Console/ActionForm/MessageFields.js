import { LETTER_METHODS } from '@townbell/common/letters.js';

import TextField from '../../../components/forms/TextField';
import { FIELD_LABELS } from './fieldLabels';
import TemplateField from './TemplateField';
import TweetField from './TweetField';

const MessageFields = ({ control, publisherId, methods }) => (
  <>
    {methods.includes('call') && (
      <TemplateField
        control={control}
        name="script"
        hint="Placeholders become each caller's own details. Two or three sentences work best."
      />
    )}
    {LETTER_METHODS.some(method => methods.includes(method)) && (
      <>
        <TextField
          control={control}
          name="emailSubject"
          label={FIELD_LABELS.emailSubject}
        />
        <TemplateField
          control={control}
          name="letterTemplate"
          hint="People can edit it. The greeting and their sign-off are added for them."
          minHeight={168}
        />
      </>
    )}
    {methods.includes('tweet') && (
      <TweetField control={control} publisherId={publisherId} />
    )}
  </>
);

export default MessageFields;
