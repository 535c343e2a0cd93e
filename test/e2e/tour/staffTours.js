import {
  pressButtons,
  pressFirstButton,
  selectRadio,
  selectTab,
} from './steps.js';

export const STAFF_TOURS = [
  {
    name: 'publishing an action',
    role: 'editor',
    views: [
      {
        screen: 'PublisherConsole',
        steps: [selectTab('Me'), pressButtons('Publisher Console')],
        expectedText: 'Test the water',
      },
      {
        screen: 'ActionResults',
        steps: [pressFirstButton('Results')],
        expectedText: 'Delivered',
      },
      {
        screen: 'ActionEditor',
        steps: [pressButtons('Back', 'Edit')],
        expectedText: 'Officials that people can reach',
      },
      {
        screen: 'ActionEditor',
        variant: 'preview',
        steps: [pressButtons('Preview for a ZIP code')],
        expectedText: 'Sen. Dana Okafor',
      },
      {
        screen: 'PublishConfirmation',
        steps: [pressButtons('Back', 'Review and publish')],
        expectedText: 'Will be notified',
      },
      {
        screen: 'ActionEditor',
        variant: 'official picker',
        steps: [
          pressButtons('Back'),
          selectRadio('Specific officials'),
          pressButtons(/^Officials:/),
        ],
        expectedText: /^(Sen|Rep)\. /,
      },
    ],
  },
  {
    name: 'editing a profile and an event',
    role: 'editor',
    views: [
      {
        screen: 'PublisherConsole',
        variant: 'menu',
        steps: [
          selectTab('Me'),
          pressButtons('Publisher Console'),
          pressFirstButton('More options'),
        ],
        expectedText: 'View public profile',
      },
      {
        screen: 'PublisherProfileForm',
        steps: [pressButtons('Edit profile')],
        expectedText: 'Save profile',
      },
      {
        screen: 'PublisherConsole',
        variant: 'events',
        steps: [pressButtons('Back'), selectTab('Events')],
        expectedText: 'Clean water day',
      },
      {
        screen: 'Event',
        variant: 'draft',
        steps: [pressButtons(/Clean water day/)],
        expectedText: 'This is a draft',
      },
      {
        screen: 'Event',
        variant: 'menu',
        steps: [pressButtons('More options')],
        expectedText: 'Delete draft',
      },
      {
        screen: 'EventEditor',
        steps: [pressButtons('Edit')],
        expectedText: 'Edit event',
      },
      {
        screen: 'EventEditor',
        variant: 'time zone picker',
        steps: [pressButtons(/^Time zone:/)],
        expectedText: 'Pacific Time',
      },
      {
        screen: 'EventEditor',
        variant: 'time picker',
        steps: [pressButtons('Back', /^Start time:/)],
        expectedText: 'AM or PM',
      },
    ],
  },
  {
    name: 'the Admin Console',
    role: 'admin',
    views: [
      {
        screen: 'AdminConsole',
        steps: [selectTab('Me'), pressButtons('Admin Console')],
        expectedText: 'Officials directory',
      },
      {
        screen: 'AdminReports',
        steps: [pressButtons(/^Reports/)],
        expectedText: 'Reported by',
      },
      {
        screen: 'AdminDirectory',
        steps: [pressButtons('Back', /^Officials directory/)],
        expectedText: 'active officials',
      },
      {
        screen: 'EditOfficial',
        steps: [pressFirstButton(/^(Sen|Rep)\. /)],
        expectedText: 'Edit official',
      },
      {
        screen: 'AdminVerification',
        steps: [pressButtons('Back', 'Back', /^Publishers/)],
        expectedText: 'Shade Tree Coalition',
      },
      {
        screen: 'AdminPublisher',
        variant: 'application',
        steps: [pressButtons(/^Shade Tree Coalition/)],
        expectedText: 'Applicant',
      },
      {
        screen: 'AdminDeclineApplication',
        steps: [pressButtons('Decline')],
        expectedText: 'Reason (optional)',
      },
      {
        screen: 'AdminVerification',
        variant: 'verified',
        steps: [pressButtons('Back', 'Back'), selectTab('Verified')],
        expectedText: 'Clean Water Now',
      },
      {
        screen: 'AdminPublisher',
        variant: 'verified',
        steps: [pressButtons(/^Clean Water Now/)],
        expectedText: 'Add editor',
      },
    ],
  },
];
