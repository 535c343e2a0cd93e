import ActionCard from '../../components/ActionCard';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useFeed } from '../../store/feeds';
import FeedList from './FeedList';
import NotificationBell from './NotificationBell';

const ForYou = ({ navigation }) => {
  const feed = useFeed('for-you');
  const openDiscover = () => navigation.navigate('Discover');

  return (
    <Screen
      isTab
      title="For You"
      actions={
        <>
          <IconButton
            icon="magnify"
            label="Discover organizations"
            onPress={openDiscover}
          />
          <NotificationBell />
        </>
      }>
      <FeedList
        hasCards
        feed={feed}
        renderItem={action => <ActionCard action={action} />}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title="Follow organizations to see their calls to action">
            <Button onPress={openDiscover}>Discover</Button>
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default ForYou;
