import Share from 'react-native-share';

import { shareCsvFile } from '../../../../src/device/sharing';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each(['Velázquez,5', '\ufeffVelázquez,5'])(
  'CSV text %# is shared as UTF-8 with one byte order mark',
  async csv => {
    await shareCsvFile({ filename: 'results.csv', csv });

    const [{ urls }] = Share.open.mock.lastCall;
    expect(urls).toEqual([
      `data:text/csv;base64,${Buffer.from('\ufeffVelázquez,5').toString('base64')}`,
    ]);
  },
);
