import {
  dismissSheet,
  pressButtons,
  pressFirstButton,
  selectTab,
} from './steps.js';

export const CITIZEN_TOURS = [
  {
    name: 'feeds and events',
    role: 'citizen',
    views: [
      {
        screen: 'Notifications',
        steps: [pressButtons(/^Notifications/)],
        expectedText: 'lead pipe',
      },
      {
        screen: 'Friends',
        steps: [pressButtons('Back'), selectTab('Friends')],
        expectedText: 'friend request',
      },
      {
        screen: 'FindFriends',
        steps: [pressButtons('Add friends')],
        expectedText: 'Requests you sent',
      },
      {
        screen: 'FindFriends',
        variant: 'menu',
        steps: [pressFirstButton(/^Options for/)],
        expectedText: 'Block',
      },
      {
        screen: 'Community',
        steps: [dismissSheet(), pressButtons('Back'), selectTab('Community')],
        expectedText: 'Most active now',
      },
      {
        screen: 'Community',
        variant: 'person sheet',
        steps: [pressFirstButton(/^Options for/)],
        expectedText: 'Block',
      },
      {
        screen: 'Events',
        steps: [dismissSheet(), selectTab('Events')],
        expectedText: 'Test your tap',
      },
      {
        screen: 'Event',
        steps: [pressButtons(/Test your tap/)],
        expectedText: 'Waitlist only',
      },
      {
        screen: 'Events',
        variant: 'date picker',
        steps: [pressButtons('Back', /^Date:/)],
        expectedText: 'Show events from',
      },
    ],
  },
  {
    name: 'Me',
    role: 'citizen',
    views: [
      {
        screen: 'Me',
        steps: [selectTab('Me')],
        expectedText: 'Settings',
      },
      {
        screen: 'History',
        steps: [pressButtons('History')],
        expectedText: 'Your totals',
      },
      {
        screen: 'SentLetter',
        steps: [pressFirstButton('View letter')],
        expectedText: 'Your email',
      },
      {
        screen: 'MyOfficials',
        steps: [pressButtons('Back', 'Back', 'My officials')],
        expectedText: 'Directory as of',
      },
      {
        screen: 'OfficialContacts',
        steps: [pressButtons(/Okafor/)],
        expectedText: 'Washington office',
      },
      {
        screen: 'Address',
        steps: [pressButtons('Back', 'Back', 'Name and address')],
        expectedText: 'Your officials',
      },
      {
        screen: 'NotificationSettings',
        steps: [pressButtons('Back', 'Notifications')],
        expectedText: 'Clean Water Now',
      },
      {
        screen: 'BlockedPeople',
        steps: [pressButtons('Back', 'Blocked people')],
        expectedText: "You haven't blocked anyone",
      },
      {
        screen: 'PublisherConsole',
        variant: 'introduction',
        steps: [pressButtons('Back', 'Become a publisher')],
        expectedText: 'Get verified',
      },
      {
        screen: 'PublisherApplication',
        steps: [pressButtons('Start an application')],
        expectedText: 'Apply to publish',
      },
      {
        screen: 'DeleteAccount',
        steps: [pressButtons('Back', 'Back', 'Delete account')],
        expectedText: 'What we erase',
      },
    ],
  },
];
