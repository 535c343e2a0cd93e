import { formatSeat } from '@townbell/common/officials.js';

import ProfileHeading from '../../components/ProfileHeading';
import SecondaryText from '../../components/SecondaryText';

const ProfileSummary = ({ user }) => {
  const location = [user.state && formatSeat(user), user.zip]
    .filter(Boolean)
    .join(' · ');
  return (
    <ProfileHeading
      title={user.displayName ?? 'No name yet'}
      avatarName={user.displayName ?? user.email}>
      <SecondaryText>{user.email}</SecondaryText>
      {location ? <SecondaryText>{location}</SecondaryText> : null}
    </ProfileHeading>
  );
};

export default ProfileSummary;
