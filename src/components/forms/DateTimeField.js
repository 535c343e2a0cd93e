import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

import { formatTime } from '../../utils/dates';
import IconButton from '../IconButton';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';

registerTranslation('en', en);

const DEFAULT_TIME = { hours: 17, minutes: 0, seconds: 0, milliseconds: 0 };

/**
 * Picks a wall-clock date and time in `timeZone` (default: the phone's). The
 * form's value is an ISO instant, or null.
 */
const DateTimeField = ({
  control,
  name,
  label,
  hint,
  timeZone,
  isOptional = false,
  disabled,
}) => {
  const { field, fieldState } = useController({ control, name });
  const [openPicker, setOpenPicker] = useState(null);
  const zonedDate = field.value
    ? new TZDate(Date.parse(field.value)).withTimeZone(timeZone)
    : set(new TZDate().withTimeZone(timeZone), DEFAULT_TIME);

  const closePicker = () => setOpenPicker(null);

  const changeParts = parts => {
    closePicker();
    field.onChange(new Date(set(zonedDate, parts).getTime()).toISOString());
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}>
      <View style={styles.line}>
        <PickerButton
          label={`${label} date`}
          text={field.value ? format(zonedDate, 'MMM d, yyyy') : undefined}
          placeholder="Choose a date"
          icon="calendar-outline"
          disabled={disabled}
          onPress={() => setOpenPicker('date')}
          style={styles.button}
        />
        {field.value ? (
          <PickerButton
            label={`${label} time`}
            text={formatTime(zonedDate)}
            icon="clock-outline"
            disabled={disabled}
            onPress={() => setOpenPicker('time')}
            style={styles.button}
          />
        ) : null}
        {isOptional && field.value ? (
          <IconButton
            icon="close"
            label={`Clear ${label}`}
            disabled={disabled}
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </View>
      {openPicker === 'date' && (
        <DatePickerModal
          visible
          locale="en"
          mode="single"
          label={label}
          date={
            new Date(
              zonedDate.getFullYear(),
              zonedDate.getMonth(),
              zonedDate.getDate(),
            )
          }
          onDismiss={closePicker}
          onConfirm={({ date = zonedDate }) =>
            changeParts({
              year: date.getFullYear(),
              month: date.getMonth(),
              date: date.getDate(),
            })
          }
        />
      )}
      {openPicker === 'time' && (
        <TimePickerModal
          visible
          locale="en"
          label={label}
          hours={zonedDate.getHours()}
          minutes={zonedDate.getMinutes()}
          onDismiss={closePicker}
          onConfirm={changeParts}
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
