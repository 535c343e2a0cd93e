import { useState } from 'react';

import Button from '../Button';
import Sheet from '../Sheet';
import ChoiceGrid from './ChoiceGrid';

const HOURS_PER_PERIOD = 12;

const HOUR_OPTIONS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12].map(hour => ({
  value: hour % HOURS_PER_PERIOD,
  label: String(hour),
}));

// 59 is for deadlines at 11:59 PM.
const MINUTE_OPTIONS = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 59].map(
  value => ({ value, label: `:${String(value).padStart(2, '0')}` }),
);

// A period's value is its first hour on a 24-hour clock.
const PERIOD_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: HOURS_PER_PERIOD, label: 'PM' },
];

/**
 * Picks `{ hours, minutes }` on a 24-hour clock. Open while mounted. The modal of
 * react-native-paper-dates needs 328 points and accepts out-of-range hours.
 */
const TimePicker = ({ title, value, onChange, onClose }) => {
  const [hour, setHour] = useState(value.hours % HOURS_PER_PERIOD);
  const [periodStart, setPeriodStart] = useState(value.hours - hour);
  const [minutes, setMinutes] = useState(value.minutes);

  const confirmTime = () => {
    onClose();
    onChange({ hours: periodStart + hour, minutes });
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceGrid
        label="Hour"
        options={HOUR_OPTIONS}
        value={hour}
        onChange={setHour}
      />
      <ChoiceGrid
        label="Minute"
        options={MINUTE_OPTIONS}
        value={minutes}
        onChange={setMinutes}
      />
      <ChoiceGrid
        label="AM or PM"
        options={PERIOD_OPTIONS}
        value={periodStart}
        onChange={setPeriodStart}
      />
      <Button onPress={confirmTime}>Done</Button>
    </Sheet>
  );
};

export default TimePicker;
