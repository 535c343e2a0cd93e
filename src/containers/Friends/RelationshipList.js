import { StyleSheet } from 'react-native';

import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import SectionHeading from '../../components/SectionHeading';
import { SCREEN_MARGIN } from '../../theme';
import PersonRow from './PersonRow';
import { useRelationshipSections } from './useRelationshipSections';

const renderItem = ({ heading, person }) =>
  heading ? (
    <SectionHeading style={styles.heading}>{heading}</SectionHeading>
  ) : (
    <PersonRow person={person} />
  );

const RelationshipList = () => {
  const query = useRelationshipSections();
  return (
    <QueryList
      query={query}
      keyboardDismissMode="on-drag"
      renderItem={renderItem}
      empty={
        <EmptyState
          icon="account-multiple-plus-outline"
          title="Find people you know"
          message="Search by name and send a request. Friends see the actions and events that each of them chooses to share."
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 16,
    paddingBottom: 4,
  },
});

export default RelationshipList;
