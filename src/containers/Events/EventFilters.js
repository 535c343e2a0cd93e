import { STATES } from '@townbell/common/states.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import DatePicker from '../../components/forms/DatePicker';
import OptionPicker from '../../components/forms/OptionPicker';
import IconButton from '../../components/IconButton';
import { SCREEN_MARGIN } from '../../theme';
import { formatDate } from '../../utils/dates';
import { STATE_OPTIONS } from '../../utils/seats';

/** `state` and `fromDate` are null when they do not filter. */
const EventFilters = ({ state, fromDate, onStateChange, onFromDateChange }) => {
  const [openPicker, setOpenPicker] = useState(null);
  const closePicker = () => setOpenPicker(null);
  const stateText = state ? STATES[state].name : 'All states';
  const dateText = fromDate ? `From ${formatDate(fromDate)}` : 'Any date';

  return (
    <View style={styles.filters}>
      <Button
        variant="tonal"
        icon="map-marker-outline"
        aria-label={`State: ${stateText}`}
        onPress={() => setOpenPicker('state')}>
        {stateText}
      </Button>
      <View style={styles.dateFilter}>
        <Button
          variant="tonal"
          icon="calendar-outline"
          aria-label={`Date: ${dateText}`}
          onPress={() => setOpenPicker('date')}
          style={styles.dateButton}>
          {dateText}
        </Button>
        {fromDate && (
          <IconButton
            icon="close"
            label="Clear date"
            onPress={() => onFromDateChange(null)}
          />
        )}
      </View>
      {openPicker === 'state' && (
        <OptionPicker
          title="State"
          options={STATE_OPTIONS}
          value={state}
          onChange={onStateChange}
          onClose={closePicker}
        />
      )}
      {openPicker === 'date' && (
        <DatePicker
          title="Show events from"
          value={fromDate ?? undefined}
          onChange={onFromDateChange}
          onClose={closePicker}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
  },
  dateFilter: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  dateButton: { flexShrink: 1 },
});

export default EventFilters;
