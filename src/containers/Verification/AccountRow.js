import Avatar from '../../components/Avatar';
import Row from '../../components/Row';

const AccountRow = ({ user, trailing }) => (
  <Row
    title={user.displayName ?? 'No name yet'}
    description={user.email}
    leading={<Avatar name={user.displayName ?? user.email} />}
    trailing={trailing}
  />
);

export default AccountRow;
