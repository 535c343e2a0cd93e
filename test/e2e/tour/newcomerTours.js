import { pressButtons, selectTab, typeText } from './steps.js';

export const NEWCOMER_TOURS = [
  {
    name: 'signing up',
    role: null,
    views: [
      {
        screen: 'Welcome',
        steps: [],
        expectedText: 'Sign in or create an account',
      },
      {
        screen: 'Welcome',
        variant: 'field error',
        steps: [pressButtons('Email me a code')],
        expectedText: /^Enter /,
      },
      {
        screen: 'Welcome',
        variant: 'code form',
        steps: [
          typeText('Email address', 'new@example.test'),
          pressButtons('Email me a code'),
        ],
        expectedText: 'Check your email',
      },
    ],
  },
  {
    name: 'onboarding',
    role: 'newcomer',
    views: [
      {
        screen: 'Onboarding',
        steps: [],
        expectedText: 'Get started',
      },
      {
        screen: 'Onboarding',
        variant: 'unmatched ZIP code',
        steps: [typeText('Name', 'Sam Rivera'), typeText('ZIP code', '12999')],
        expectedText: "We couldn't match your address",
      },
      {
        screen: 'Onboarding',
        variant: 'state picker',
        steps: [pressButtons(/^State:/)],
        expectedText: 'Alabama',
      },
      {
        screen: 'Onboarding',
        variant: 'district picker',
        steps: [pressButtons('Back', /^District:/)],
        expectedText: 'District 12',
      },
      {
        screen: 'Onboarding',
        variant: 'officials',
        steps: [pressButtons('Back'), typeText('ZIP code', '10001')],
        expectedText: 'Sen. Dana Okafor',
      },
      {
        screen: 'SuggestedPublishers',
        steps: [pressButtons('Continue')],
        expectedText: 'Clean Water Now',
      },
      {
        screen: 'ForYou',
        variant: 'empty',
        steps: [pressButtons('Done')],
        expectedText: 'Follow organizations to see',
      },
      {
        screen: 'Notifications',
        variant: 'empty',
        steps: [pressButtons('Notifications')],
        expectedText: 'No notifications yet',
      },
      {
        screen: 'Friends',
        variant: 'empty',
        steps: [pressButtons('Back'), selectTab('Friends')],
        expectedText: 'See what your friends are doing',
      },
      {
        screen: 'FindFriends',
        variant: 'empty',
        steps: [pressButtons('Add friends')],
        expectedText: 'Find people you know',
      },
      {
        screen: 'History',
        variant: 'empty',
        steps: [pressButtons('Back'), selectTab('Me'), pressButtons('History')],
        expectedText: 'Nothing here yet',
      },
    ],
  },
  {
    name: 'acting without a profile',
    role: 'newcomer',
    views: [
      {
        screen: 'Discover',
        steps: [pressButtons('Skip', 'Discover')],
        expectedText: 'Clean Water Now',
      },
      {
        screen: 'Publisher',
        steps: [pressButtons(/^Clean Water Now/)],
        expectedText: 'Active actions',
      },
      {
        screen: 'Action',
        variant: 'no address',
        steps: [pressButtons(/lead pipe/)],
        expectedText: 'Find my officials',
      },
      {
        screen: 'ProfilePrompt',
        steps: [pressButtons('Call')],
        expectedText: 'Add your name and ZIP',
      },
    ],
  },
];
