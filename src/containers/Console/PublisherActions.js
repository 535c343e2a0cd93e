import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import { useAllActions } from '../../store/editorActions';
import { SCREEN_MARGIN } from '../../theme';
import EditorActionCard from './EditorActionCard';

const PublisherActions = ({ publisherId }) => {
  const navigation = useNavigation();
  const query = useAllActions(publisherId);
  return (
    <>
      <QueryList
        hasCards
        query={query}
        renderItem={action => <EditorActionCard action={action} />}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title="No actions yet"
            message="Write your first call to action. It stays a draft until you publish it."
          />
        }
      />
      <Button
        icon="plus"
        onPress={() => navigation.navigate('ActionEditor', { publisherId })}
        style={styles.button}>
        New action
      </Button>
    </>
  );
};

const styles = StyleSheet.create({
  button: { marginHorizontal: SCREEN_MARGIN, marginVertical: 12 },
});

export default PublisherActions;
