import Card from '../../components/Card';
import LinkRow from '../../components/LinkRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';

const AdminConsole = ({ navigation }) => (
  <Screen title="Admin Console">
    <ScrollContent>
      <Card hasRows>
        <LinkRow
          title="Publishers"
          description="Verify applications, editors and donation domains"
          icon="check-decagram-outline"
          onPress={() => navigation.navigate('AdminVerification')}
        />
        <LinkRow
          title="Officials directory"
          description="Members of Congress and their offices"
          icon="bank-outline"
          onPress={() => navigation.navigate('AdminDirectory')}
        />
        <LinkRow
          title="Reports"
          description="Actions, events and people that were reported"
          icon="flag-outline"
          onPress={() => navigation.navigate('AdminReports')}
        />
      </Card>
    </ScrollContent>
  </Screen>
);

export default AdminConsole;
