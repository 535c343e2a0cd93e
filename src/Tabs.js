import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from './components/TabBar';
import Events from './containers/Events/Events';
import Community from './containers/Feeds/Community';
import ForYou from './containers/Feeds/ForYou';
import FriendsFeed from './containers/Feeds/FriendsFeed';
import Me from './containers/Me/Me';

const BottomTabs = createBottomTabNavigator();

const TABS = [
  {
    name: 'ForYou',
    title: 'For You',
    component: ForYou,
    icons: { focused: 'bullhorn', unfocused: 'bullhorn-outline' },
  },
  {
    name: 'Friends',
    title: 'Friends',
    component: FriendsFeed,
    icons: {
      focused: 'account-multiple',
      unfocused: 'account-multiple-outline',
    },
  },
  {
    name: 'Community',
    title: 'Community',
    component: Community,
    icons: { focused: 'earth', unfocused: 'earth' },
  },
  {
    name: 'Events',
    title: 'Events',
    component: Events,
    icons: { focused: 'calendar', unfocused: 'calendar-outline' },
  },
  {
    name: 'Me',
    title: 'Me',
    component: Me,
    icons: { focused: 'account', unfocused: 'account-outline' },
  },
];

const renderTabBar = props => <TabBar {...props} />;

const Tabs = () => (
  <BottomTabs.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={renderTabBar}>
    {TABS.map(({ name, component, ...options }) => (
      <BottomTabs.Screen
        key={name}
        name={name}
        component={component}
        options={options}
      />
    ))}
  </BottomTabs.Navigator>
);

export default Tabs;
