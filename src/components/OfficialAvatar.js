import Avatar from './Avatar';

// A full name's second word is often a middle initial or a quoted nickname.
const OfficialAvatar = ({ official }) => {
  const [firstName] = official.name.split(' ');
  return <Avatar isNeutral name={`${firstName} ${official.lastName}`} />;
};

export default OfficialAvatar;
