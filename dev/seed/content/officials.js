/** The three officials of HOME_ADDRESS. They get every contact. */
export const HOME_OFFICIALS = {
  okafor: {
    name: 'Dana Okafor',
    lastName: 'Okafor',
    chamber: 'senate',
    state: 'NY',
    district: null,
    phone: '+12025550141',
    faxNumber: '+12025550142',
    offices: [{ city: 'Albany', phone: '+15185550143' }],
  },
  marchetti: {
    name: 'Luis Marchetti',
    lastName: 'Marchetti',
    chamber: 'senate',
    state: 'NY',
    district: null,
    phone: '+12025550176',
    faxNumber: '+12025550177',
    offices: [{ city: 'Buffalo', phone: '+17165550178' }],
  },
  raman: {
    name: 'Priya Raman',
    lastName: 'Raman',
    chamber: 'house',
    state: 'NY',
    district: 12,
    phone: '+12025550119',
    faxNumber: '+12025550120',
    offices: [{ city: 'New York', phone: '+12125550121' }],
  },
};
