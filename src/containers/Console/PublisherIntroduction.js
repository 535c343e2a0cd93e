import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';

const PublisherIntroduction = () => {
  const navigation = useNavigation();
  return (
    <Screen
      title="Become a publisher"
      footer={
        <Button onPress={() => navigation.navigate('PublisherApplication')}>
          Start an application
        </Button>
      }>
      <ScrollContent>
        <EmptyState
          icon="bullhorn-outline"
          title="Reach your supporters when it matters"
          message="Organizations and officials' offices can publish calls to action, petitions, donation drives and events."
        />
        <Card hasRows>
          <Row
            icon="numeric-1-circle-outline"
            title="Apply"
            description="Give your name, a short bio and your website."
          />
          <Row
            icon="numeric-2-circle-outline"
            title="Get verified"
            description="An admin checks that you speak for the publisher."
          />
          <Row
            icon="numeric-3-circle-outline"
            title="Publish"
            description="Followers get a notification, and you see the results."
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

export default PublisherIntroduction;
