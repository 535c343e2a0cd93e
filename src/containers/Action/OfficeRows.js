import { formatPhoneNumber } from '@townbell/common/officials.js';

import Row from '../../components/Row';

const OfficeRows = ({ offices, onSelect }) =>
  offices.map(office => (
    <Row
      key={office.id ?? office.city}
      icon="phone"
      title={`Call the ${office.city} office`}
      description={formatPhoneNumber(office.phone)}
      onPress={() => onSelect(office)}
    />
  ));

export default OfficeRows;
