import { dismissSheet, pressButtons, typeText } from './steps.js';

export const CONTACT_TOURS = [
  {
    name: 'calling and tweeting',
    role: 'citizen',
    views: [
      {
        screen: 'ForYou',
        steps: [],
        expectedText: 'lead pipe',
      },
      {
        screen: 'Action',
        steps: [pressButtons(/lead pipe/)],
        expectedText: 'What to say',
      },
      {
        screen: 'Action',
        variant: 'visibility sheet',
        steps: [pressButtons(/^Visible/)],
        expectedText: 'Who can see this?',
      },
      {
        screen: 'Action',
        variant: 'official sheet',
        steps: [dismissSheet(), pressButtons(/^Sen. Dana Okafor/)],
        expectedText: 'Call the Albany office',
      },
      {
        screen: 'Action',
        variant: 'call outcome sheet',
        steps: [
          dismissSheet(),
          pressButtons('Call all 3', 'Return to Townbell'),
        ],
        expectedText: 'Did you get through?',
      },
      {
        screen: 'Action',
        variant: 'tweet sheet',
        steps: [pressButtons("I didn't call", 'Tweet', 'Return to Townbell')],
        expectedText: 'Did you post it?',
      },
      {
        screen: 'Action',
        variant: 'toast',
        steps: [
          pressButtons(
            'No',
            /^Call Sen. Dana Okafor/,
            'Return to Townbell',
            'Yes',
          ),
        ],
        expectedText: /^Thanks/,
      },
      {
        screen: 'Action',
        variant: 'menu',
        steps: [pressButtons('More options')],
        expectedText: 'About Clean Water Now',
      },
      {
        screen: 'Report',
        steps: [pressButtons('Report')],
        expectedText: "What's wrong?",
      },
      {
        screen: 'Report',
        variant: 'discard dialog',
        steps: [typeText("What's wrong?", 'Spam'), pressButtons('Back')],
        expectedText: 'Discard your changes?',
      },
    ],
  },
  {
    name: 'writing, signing and donating',
    role: 'citizen',
    views: [
      {
        screen: 'Letter',
        steps: [pressButtons(/lead pipe/, 'Email')],
        expectedText: 'Send to 3 officials',
      },
      {
        screen: 'Letter',
        variant: 'field error',
        steps: [typeText('Subject', ''), pressButtons('Send to 3 officials')],
        expectedText: 'Not sent.',
      },
      {
        screen: 'Letter',
        variant: 'fax',
        steps: [pressButtons('Back', 'Fax')],
        expectedText: 'Write a fax',
      },
      {
        screen: 'Action',
        variant: 'petition',
        steps: [pressButtons('Back', 'Back', /Election Day/)],
        expectedText: 'The petition',
      },
      {
        screen: 'SignPetition',
        steps: [pressButtons('Sign')],
        expectedText: 'Sign the petition',
      },
      {
        screen: 'Publisher',
        variant: 'following',
        steps: [
          pressButtons('Back', 'Back', /lead pipe/, 'More options', /^About/),
        ],
        expectedText: 'Up to 3 calls to action',
      },
      {
        screen: 'Action',
        variant: 'donation',
        steps: [pressButtons(/Send filters/)],
        expectedText: 'Donations are made on',
      },
      {
        screen: 'ContactBrowser',
        steps: [pressButtons('Donate')],
        expectedText: 'give.cleanwater.test',
      },
      {
        screen: 'Action',
        variant: 'donation sheet',
        steps: [pressButtons('Done')],
        expectedText: 'Did you donate?',
      },
    ],
  },
];
