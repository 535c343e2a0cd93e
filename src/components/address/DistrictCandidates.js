import { formatOfficialName, formatSeat } from '@townbell/common/officials.js';
import { isSameSeat, matchSeat } from '@townbell/common/seats.js';
import { useFormState, useWatch } from 'react-hook-form';

import Card from '../Card';
import ChoiceRow from '../ChoiceRow';
import FieldFrame from '../forms/FieldFrame';

const QUESTION = 'Your ZIP code spans districts. Which is yours?';

function listOptions(candidates) {
  const options = candidates.map(({ state, district, member }) => ({
    seat: { state, district },
    title: formatSeat({ state, district }),
    description: member ? formatOfficialName(member) : 'Seat vacant',
  }));
  const sharedSeat = matchSeat(candidates);
  if (sharedSeat.state !== null) {
    options.push({
      seat: sharedSeat,
      title: "I'm not sure",
      description: 'Start with your senators',
    });
  }
  return options;
}

const DistrictCandidates = ({ form, candidates, seat }) => {
  const { control, selectSeat } = form;
  const { errors } = useFormState({ control });
  const isChoicePending = useWatch({ control, name: 'isChoicePending' });

  return (
    <FieldFrame
      label={QUESTION}
      errorMessage={(errors.district ?? errors.state)?.message}>
      <Card hasRows role="radiogroup" aria-label={QUESTION}>
        {listOptions(candidates).map(option => (
          <ChoiceRow
            key={option.title}
            role="radio"
            title={option.title}
            description={option.description}
            isChecked={!isChoicePending && isSameSeat(option.seat, seat)}
            onPress={() => selectSeat(option.seat)}
          />
        ))}
      </Card>
    </FieldFrame>
  );
};

export default DistrictCandidates;
