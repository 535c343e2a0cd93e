import { useFollowActions } from '../store/follows';
import { useIsOffline } from '../store/reachability';
import Button from './Button';

/** `isMain` gives it the emphasis of a screen's main button. */
const FollowButton = ({ publisher, isMain = false, style }) => {
  const isOffline = useIsOffline();
  const { followPublisher, unfollowPublisher } = useFollowActions(publisher);
  const { label, variant, onPress } = publisher.isFollowing
    ? {
        label: 'Unfollow',
        variant: isMain ? 'tonal' : 'text',
        onPress: unfollowPublisher,
      }
    : {
        label: 'Follow',
        variant: isMain ? 'primary' : 'tonal',
        onPress: followPublisher,
      };

  return (
    <Button
      aria-label={`${label} ${publisher.name}`}
      variant={variant}
      disabled={isOffline}
      onPress={onPress}
      style={style}>
      {label}
    </Button>
  );
};

export default FollowButton;
