import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useFeed } from '../../store/feeds';
import ActivityList from './ActivityList';
import FriendRequestsRow from './FriendRequestsRow';

const FriendsFeed = ({ navigation }) => {
  const feed = useFeed('friends');
  const openFindFriends = () => navigation.navigate('FindFriends');

  return (
    <Screen
      isTab
      title="Friends"
      actions={
        <IconButton
          icon="account-plus-outline"
          label="Add friends"
          onPress={openFindFriends}
        />
      }>
      <FriendRequestsRow onPress={openFindFriends} />
      <ActivityList
        feed={feed}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title="See what your friends are doing"
            message="Their calls, signatures and RSVPs appear here.">
            <Button onPress={openFindFriends}>Find Friends</Button>
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default FriendsFeed;
