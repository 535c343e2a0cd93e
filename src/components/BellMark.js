import Svg, { Path } from 'react-native-svg';

import { BRAND_COLORS } from '../theme';

const BellMark = ({ size }) => (
  <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
    <Path
      fill={BRAND_COLORS.brass}
      d="M48 6a7 7 0 0 1 7 7v2c12 3 20 14 20 27v13c0 7 3 12 8 16 2 2 1 6-2 6H15c-3 0-4-4-2-6 5-4 8-9 8-16V42c0-13 8-24 20-27v-2a7 7 0 0 1 7-7zM38 82h20a10 9 0 0 1-20 0z"
    />
    <Path
      fill="none"
      stroke={BRAND_COLORS.brass}
      strokeWidth={6}
      strokeLinecap="round"
      d="M8 39c1-10 5-18 12-25M88 39c-1-10-5-18-12-25"
    />
  </Svg>
);

export default BellMark;
