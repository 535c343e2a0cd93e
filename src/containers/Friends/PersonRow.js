import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useProfilePrompt } from '../../components/useProfilePrompt';
import { useIsOffline } from '../../store/reachability';
import { useRelationshipActions } from '../../store/relationshipActions';
import { SCREEN_MARGIN } from '../../theme';
import PersonMenu from './PersonMenu';

const PersonRow = ({ person, description }) => {
  const { displayName, relationship } = person;
  const actions = useRelationshipActions(person);
  const isDisabled = useIsOffline() || actions.isPending;
  const requestProfile = useProfilePrompt();
  const isTextLarge = useIsTextLarge();

  const addFriend = async () => {
    if (await requestProfile()) {
      actions.addFriend();
    }
  };

  return (
    <View>
      <Row
        title={displayName}
        description={description}
        leading={<Avatar name={displayName} />}
        trailing={
          <View style={styles.trailing}>
            {relationship === 'none' && (
              <IconButton
                isTonal
                icon="account-plus"
                label={`Add ${displayName} as a friend`}
                disabled={isDisabled}
                onPress={addFriend}
              />
            )}
            <PersonMenu person={person} actions={actions} />
          </View>
        }
      />
      {relationship === 'incoming' && (
        <View style={[styles.answers, !isTextLarge && styles.avatarIndent]}>
          <ButtonRow>
            <Button
              variant="tonal"
              aria-label={`Accept ${displayName}`}
              disabled={isDisabled}
              onPress={actions.acceptRequest}>
              Accept
            </Button>
            <Button
              variant="text"
              aria-label={`Decline ${displayName}`}
              disabled={isDisabled}
              onPress={actions.declineRequest}>
              Decline
            </Button>
          </ButtonRow>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', marginRight: -12 },
  answers: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  avatarIndent: { marginLeft: 52 },
});

export default PersonRow;
