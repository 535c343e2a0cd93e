import { zodResolver } from '@hookform/resolvers/zod';
import { formatSeat } from '@townbell/common/officials.js';
import { zipSchema } from '@townbell/common/schemas/fields.js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import ChoiceChips from '../../../components/ChoiceChips';
import FieldFrame from '../../../components/forms/FieldFrame';
import TextField from '../../../components/forms/TextField';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import ModalScreen from '../../../components/ModalScreen';
import Notice from '../../../components/Notice';
import ScrollContent from '../../../components/ScrollContent';
import { useDistricts } from '../../../store/officials';
import { useUser } from '../../../store/session';
import TargetPreview from './TargetPreview';

const previewSchema = z.object({ zip: zipSchema });

const ZipPreview = ({ action, zip }) => {
  const { displayName } = useUser();
  const query = useDistricts(zip);
  const [seatIndex, setSeatIndex] = useState(0);
  if (!query.data) {
    return <InlineQueryFallback query={query} />;
  }
  const seats = query.data.items;
  if (seats.length === 0) {
    return (
      <Notice
        message={`${zip} isn't in the directory, so people there choose their district themselves. Try a nearby ZIP code.`}
      />
    );
  }

  const { state, district } = seats[seatIndex];
  const options = seats.map((seat, index) => ({
    value: index,
    label: formatSeat(seat),
  }));
  return (
    <>
      {seats.length > 1 && (
        <FieldFrame
          label="District"
          hint="People in this ZIP code choose theirs.">
          <ChoiceChips
            label="District"
            options={options}
            value={seatIndex}
            onChange={setSeatIndex}
          />
        </FieldFrame>
      )}
      <TargetPreview
        key={seatIndex}
        action={action}
        user={{ displayName, zip, state, district }}
      />
    </>
  );
};

/** Shows the unsaved `action` as someone in a given ZIP code would get it. */
const ActionPreview = ({ action, onClose }) => {
  const user = useUser();
  const { control } = useForm({
    resolver: zodResolver(previewSchema),
    defaultValues: { zip: user.zip ?? '' },
    mode: 'onTouched',
  });
  const { data: zip } = zipSchema.safeParse(useWatch({ control, name: 'zip' }));

  return (
    <ModalScreen title="Preview" onClose={onClose}>
      <ScrollContent>
        <TextField
          control={control}
          name="zip"
          label="ZIP code"
          hint="See what someone there would say and send."
          inputMode="numeric"
        />
        {zip && <ZipPreview key={zip} action={action} zip={zip} />}
      </ScrollContent>
    </ModalScreen>
  );
};

export default ActionPreview;
