import { isManualSeat } from '@townbell/common/seats.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import Button from '../Button';
import Notice from '../Notice';
import { useUrlOpener } from '../useUrlOpener';
import DelegationPreview from './DelegationPreview';
import DistrictCandidates from './DistrictCandidates';
import SeatPickers from './SeatPickers';

const DISTRICT_LOOKUP_URL =
  'https://www.house.gov/representatives/find-your-representative';

const DistrictFields = ({ form, candidates }) => {
  const openUrl = useUrlOpener();
  const [state, district] = useWatch({
    control: form.control,
    name: ['state', 'district'],
  });
  const seat = { state, district };
  const isUnmatched = candidates.length === 0;
  const [hasPickers, setHasPickers] = useState(
    isUnmatched || isManualSeat(seat, candidates),
  );

  return (
    <>
      {isUnmatched && (
        <Notice
          tone="urgent"
          message="We couldn't match your address. Choose your state and district."
        />
      )}
      {hasPickers && <SeatPickers form={form} state={state} />}
      {!hasPickers && candidates.length > 1 && (
        <DistrictCandidates form={form} candidates={candidates} seat={seat} />
      )}
      {district === null && (
        <Button
          variant="text"
          icon="open-in-new"
          onPress={() => openUrl(DISTRICT_LOOKUP_URL)}>
          Find my district on house.gov
        </Button>
      )}
      {state !== null && <DelegationPreview seat={seat} />}
      {!hasPickers && (
        <Button variant="text" onPress={() => setHasPickers(true)}>
          Choose a different district
        </Button>
      )}
    </>
  );
};

export default DistrictFields;
