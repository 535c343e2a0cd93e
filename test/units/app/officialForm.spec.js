import {
  buildFormValues,
  formSchema,
  pickOfficialChanges,
} from '../../../src/containers/Directory/officialFormValues';

const OFFICIAL = {
  name: 'Priya Raman',
  lastName: 'Raman',
  chamber: 'house',
  state: 'NY',
  district: 12,
  party: 'Independent',
  phone: '+12025550119',
  active: true,
  offices: [
    {
      id: 'office-id',
      city: 'New York',
      phone: '+12125550160',
      faxNumber: null,
    },
  ],
};

test.each([
  [{}, {}],
  [{ socialHandle: '@RepRaman' }, { socialHandle: 'RepRaman' }],
  [{ phone: '' }, { phone: null }],
  [{ chamber: 'senate' }, { chamber: 'senate', district: null }],
])('editing %j sends %j', (edits, expectedChanges) => {
  const fields = formSchema.parse({ ...buildFormValues(OFFICIAL), ...edits });
  expect(pickOfficialChanges(OFFICIAL, fields)).toEqual(expectedChanges);
});
