import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatTime } from '../../utils/dates';
import {
  convertToInstant,
  convertToWallClock,
  createTimeOfDay,
  joinWallClock,
  splitWallClock,
} from '../../utils/wallClock';
import IconButton from '../IconButton';
import DatePicker from './DatePicker';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';
import TimePicker from './TimePicker';

const DEFAULT_TIME = { hours: 17, minutes: 0 };

function splitValue(value, isWallClock) {
  if (!value) {
    return DEFAULT_TIME;
  }
  return splitWallClock(isWallClock ? value : convertToWallClock(value));
}

/**
 * Picks a date from today on, and a time. The form's value is null or an ISO
 * instant, shown in the phone's zone; with `isWallClock`, a time without a zone.
 * `onChange` is called after the form's value has changed.
 */
const DateTimeField = ({
  control,
  name,
  label,
  hint,
  isWallClock = false,
  isOptional = false,
  onChange,
}) => {
  const { field, fieldState } = useController({ control, name });
  const [openPicker, setOpenPicker] = useState(null);
  const parts = splitValue(field.value, isWallClock);

  const closePicker = () => setOpenPicker(null);

  const changeValue = value => {
    field.onChange(value);
    onChange?.(value);
  };

  const changeParts = changes => {
    const wallClock = joinWallClock({ ...parts, ...changes });
    changeValue(isWallClock ? wallClock : convertToInstant(wallClock));
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}>
      <View style={styles.line}>
        <PickerButton
          label={`${label} date`}
          text={parts.date && formatDate(parts.date)}
          placeholder="Choose a date"
          icon="calendar-outline"
          onPress={() => setOpenPicker('date')}
          style={styles.button}
        />
        {field.value ? (
          <PickerButton
            label={`${label} time`}
            text={formatTime(createTimeOfDay(parts))}
            icon="clock-outline"
            onPress={() => setOpenPicker('time')}
            style={styles.button}
          />
        ) : null}
        {isOptional && field.value ? (
          <IconButton
            icon="close"
            label={`Clear ${label}`}
            onPress={() => changeValue(null)}
          />
        ) : null}
      </View>
      {openPicker === 'date' && (
        <DatePicker
          title={label}
          value={parts.date}
          onChange={date => changeParts({ date })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'time' && (
        <TimePicker
          title={`${label} time`}
          value={parts}
          onChange={changeParts}
          onClose={closePicker}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  button: { flexGrow: 1 },
});

export default DateTimeField;
