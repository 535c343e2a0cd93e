import Card from '../../components/Card';
import LinkRow from '../../components/LinkRow';
import NotificationsOffRow from '../../components/NotificationsOffRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { useUser } from '../../store/session';
import DefaultVisibilityRow from './DefaultVisibilityRow';
import HistorySummary from './HistorySummary';
import ProfileSummary from './ProfileSummary';
import SignOutRow from './SignOutRow';

const Me = ({ navigation }) => {
  const user = useUser();
  const renderLink = (title, icon, screenName) => (
    <LinkRow
      title={title}
      icon={icon}
      onPress={() => navigation.navigate(screenName)}
    />
  );

  return (
    <Screen isTab title="Me">
      <ScrollContent>
        <ProfileSummary user={user} />
        <NotificationsOffRow />
        <HistorySummary />
        <Card hasRows>
          {renderLink('My officials', 'bank-outline', 'MyOfficials')}
          {renderLink('Name and address', 'home-outline', 'Address')}
        </Card>
        <Section title="Settings">
          <Card hasRows>
            {renderLink(
              'Notifications',
              'bell-outline',
              'NotificationSettings',
            )}
            <DefaultVisibilityRow visibility={user.visibilityDefault} />
            {renderLink(
              'Blocked people',
              'account-cancel-outline',
              'BlockedPeople',
            )}
          </Card>
        </Section>
        <Section title="For organizers">
          <Card hasRows>
            {renderLink(
              user.role === 'citizen'
                ? 'Become a publisher'
                : 'Publisher Console',
              'bullhorn-outline',
              'PublisherConsole',
            )}
            {user.role === 'admin' &&
              renderLink(
                'Admin Console',
                'shield-check-outline',
                'AdminConsole',
              )}
          </Card>
        </Section>
        <Section title="Account">
          <Card hasRows>
            <SignOutRow />
            {renderLink('Delete account', 'delete-outline', 'DeleteAccount')}
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default Me;
