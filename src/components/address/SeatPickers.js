import {
  STATE_OPTIONS,
  getDefaultDistrict,
  listDistrictOptions,
} from '../../utils/seats';
import SelectField from '../forms/SelectField';

const UNKNOWN_DISTRICT_OPTION = { value: null, label: "I'm not sure" };

const SeatPickers = ({ form, state }) => {
  const { control, selectSeat } = form;
  const districtOptions = state ? listDistrictOptions(state) : [];
  const hasSeveralDistricts = districtOptions.length > 1;

  return (
    <>
      <SelectField
        control={control}
        name="state"
        label="State"
        options={STATE_OPTIONS}
        onChange={newState => {
          if (newState !== state) {
            selectSeat({
              state: newState,
              district: getDefaultDistrict(newState),
            });
          }
        }}
      />
      <SelectField
        control={control}
        name="district"
        label="District"
        options={
          hasSeveralDistricts
            ? [UNKNOWN_DISTRICT_OPTION, ...districtOptions]
            : districtOptions
        }
        disabled={!hasSeveralDistricts}
        onChange={district => selectSeat({ state, district })}
      />
    </>
  );
};

export default SeatPickers;
