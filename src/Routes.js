import { createNativeStackNavigator } from '@react-navigation/native-stack';

import ConfirmationDialog from './components/ConfirmationDialog';
import OverlayHost from './components/OverlayHost';
import PendingLinkOpener from './components/PendingLinkOpener';
import ContactPrompt from './containers/Action/ContactPrompt';
import actionScreens from './containers/Action/screens';
import SharePrompt from './containers/Action/SharePrompt';
import addressScreens from './containers/Address/screens';
import adminScreens from './containers/Admin/screens';
import consoleScreens from './containers/Console/screens';
import deleteAccountScreens from './containers/DeleteAccount/screens';
import directoryScreens from './containers/Directory/screens';
import eventsScreens from './containers/Events/screens';
import friendsScreens from './containers/Friends/screens';
import historyScreens from './containers/History/screens';
import letterScreens from './containers/Letter/screens';
import moderationScreens from './containers/Moderation/screens';
import notificationsScreens from './containers/Notifications/screens';
import onboardingScreens from './containers/Onboarding/screens';
import publishersScreens from './containers/Publishers/screens';
import resultsScreens from './containers/Results/screens';
import verificationScreens from './containers/Verification/screens';
import Welcome from './containers/Welcome/Welcome';
import { useUser } from './store/session';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

/** Each screen is `{ name, component, path? }`; `path` is its townbell:// link. */
const MAIN_SCREENS = [
  { name: 'Tabs', component: Tabs },
  ...actionScreens,
  ...addressScreens,
  ...adminScreens,
  ...consoleScreens,
  ...deleteAccountScreens,
  ...directoryScreens,
  ...eventsScreens,
  ...friendsScreens,
  ...historyScreens,
  ...letterScreens,
  ...moderationScreens,
  ...notificationsScreens,
  ...publishersScreens,
  ...resultsScreens,
  ...verificationScreens,
];

const ScreenStack = ({ screens }) => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    {screens.map(({ name, component }) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

const Routes = () => {
  const user = useUser();
  if (!user) {
    return <ScreenStack screens={[{ name: 'Welcome', component: Welcome }]} />;
  }
  return (
    <OverlayHost key={user.id}>
      <ScreenStack
        screens={user.isOnboarded ? MAIN_SCREENS : onboardingScreens}
      />
      {user.isOnboarded && <PendingLinkOpener screens={MAIN_SCREENS} />}
      <ContactPrompt />
      <SharePrompt />
      <ConfirmationDialog />
    </OverlayHost>
  );
};

export default Routes;
