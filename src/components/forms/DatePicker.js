import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import {
  DatePickerModal,
  en,
  registerTranslation,
} from 'react-native-paper-dates';

registerTranslation('en', en);

/** Picks today or a later day, and passes its start to `onChange`. Open while mounted. */
const DatePicker = ({ title, value, onChange, onClose }) => {
  // The modal resets its selection whenever `date` is a new object.
  const [initialDate] = useState(value);
  const [validRange] = useState({ startDate: startOfDay(new Date()) });

  const confirmDate = ({ date }) => {
    onClose();
    if (date) {
      onChange(startOfDay(date));
    }
  };

  return (
    <DatePickerModal
      visible
      locale="en"
      mode="single"
      label={title}
      saveLabel="Done"
      // The text input reads an invalid date such as 02/31 as March 3.
      allowEditing={false}
      date={initialDate}
      validRange={validRange}
      onDismiss={onClose}
      onConfirm={confirmDate}
    />
  );
};

export default DatePicker;
