import { HOUR_MS } from '@townbell/common/constants.js';
import { useWatch } from 'react-hook-form';

import DateTimeField from '../../components/forms/DateTimeField';
import SelectField from '../../components/forms/SelectField';
import { listTimeZoneOptions } from '../../utils/timeZones';
import { addToWallClock, subtractWallClocks } from '../../utils/wallClock';

const DEFAULT_DURATION_MS = HOUR_MS;

function getDurationMs(startsAt, endsAt) {
  const hasDuration = startsAt && endsAt && endsAt > startsAt;
  return hasDuration
    ? subtractWallClocks(endsAt, startsAt)
    : DEFAULT_DURATION_MS;
}

const ScheduleFields = ({ form }) => {
  const { control, setValue } = form;
  const [startsAt, endsAt, timeZone] = useWatch({
    control,
    name: ['startsAt', 'endsAt', 'timeZone'],
  });

  const moveEnd = newStartsAt =>
    setValue(
      'endsAt',
      addToWallClock(newStartsAt, getDurationMs(startsAt, endsAt)),
      { shouldValidate: true },
    );

  return (
    <>
      <DateTimeField
        control={control}
        name="startsAt"
        label="Start"
        isWallClock
        onChange={moveEnd}
      />
      <DateTimeField control={control} name="endsAt" label="End" isWallClock />
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        options={listTimeZoneOptions(timeZone)}
      />
    </>
  );
};

export default ScheduleFields;
