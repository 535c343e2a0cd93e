import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import Button from '../Button';
import ModalScreen from '../ModalScreen';

registerTranslation('en', en);

/** Picks today or a later day, and passes its start to `onChange`. Open while mounted. */
const DatePicker = ({ title, value, onChange, onClose }) => {
  const { colors } = useTheme();
  const [date, setDate] = useState(value);
  const [validRange] = useState({ startDate: startOfDay(new Date()) });

  const confirmDate = () => {
    onClose();
    onChange(startOfDay(date));
  };

  return (
    <ModalScreen
      title={title}
      onClose={onClose}
      footer={
        <Button disabled={!date} onPress={confirmDate}>
          Done
        </Button>
      }>
      <View style={[styles.calendar, { backgroundColor: colors.surface }]}>
        <Calendar
          locale="en"
          mode="single"
          date={date}
          validRange={validRange}
          onChange={selection => setDate(selection.date)}
        />
      </View>
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  calendar: { flex: 1 },
});

export default DatePicker;
