import BlockedPeople from './BlockedPeople';
import FindFriends from './FindFriends';

export default [
  { name: 'FindFriends', component: FindFriends, path: 'friends' },
  { name: 'BlockedPeople', component: BlockedPeople },
];
