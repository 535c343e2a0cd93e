import { DAY_MS, HOUR_MS } from '@townbell/common/constants.js';

function buildLetter(...paragraphs) {
  return ['Dear {official},', ...paragraphs].join('\n\n');
}

/** Actions addressed to officials. ../actions.js describes the extra fields. */
export const CONTACT_ACTIONS = {
  leadPipes: {
    publisherKey: 'cleanWater',
    ageMs: 2 * HOUR_MS,
    deadlineOffsetMs: 6 * DAY_MS,
    participationRate: 0.55,
    title: 'Keep lead pipe replacement in the budget',
    body: 'The spending bill would halve the fund that replaces lead service lines. Crews already at work would have to stop mid-block. Offices are counting calls this week.',
    talkingPoints: [
      'No level of lead in drinking water is safe for children.',
      'Small towns cannot pay for this work through water bills alone.',
      'Stopping and restarting a project costs more than finishing it.',
    ],
    methods: ['call', 'email', 'fax', 'tweet'],
    script:
      "Hi, I'm {name}, a constituent in {zip}. I'm asking {official} to vote against cutting the lead pipe fund. Every family deserves water that is safe to drink. Thank you.",
    emailSubject: 'Please keep the lead pipe fund whole',
    letterTemplate: buildLetter(
      'I am writing to ask you to vote against any cut to the fund that replaces lead service lines.',
      'No level of lead is safe for a child, and most towns cannot pay for this work alone. Halving the fund would leave projects unfinished and families waiting years longer for safe water.',
      'Please keep the fund whole, and let me know how you plan to vote.',
    ),
    tweetText:
      'Every family deserves safe water. {handle}, please vote against cutting the lead pipe fund. #CleanWater',
  },
  summerMeals: {
    publisherKey: 'schoolMeals',
    ageMs: 5 * HOUR_MS,
    deadlineOffsetMs: 9 * HOUR_MS,
    participationRate: 0.3,
    title: 'The House votes soon on summer meals for kids',
    body: 'When school lets out, school lunch stops. An amendment would keep grocery benefits going through the summer, and the count is close.',
    talkingPoints: [
      'Hunger does not take a summer break.',
      'A grocery benefit reaches rural families who live far from a meal site.',
    ],
    methods: ['call', 'tweet'],
    chamber: 'house',
    script:
      "Hello, my name is {name} and I live in {zip}. Please ask {official} to vote yes on the summer meals amendment, so that kids don't go hungry when school is out. Thank you.",
    tweetText:
      "Hunger doesn't take a summer break. {handle}, please vote yes on summer meals for kids.",
  },
  nightBuses: {
    publisherKey: 'transit',
    ageMs: 2 * DAY_MS,
    participationRate: 0.25,
    citizenMethod: 'call',
    title: 'Fund late-night bus service',
    body: 'Nurses, cooks and cleaners finish work after the last bus has left. The transportation bill could let cities spend federal money on running buses, and not only on buying them.',
    talkingPoints: [
      'A ride home can cost a night worker two hours of pay.',
      'A new bus helps nobody while it is parked in the depot.',
    ],
    methods: ['call', 'tweet'],
    script:
      "Hi, this is {name} from {zip}. I'd like {official} to support operating funds for late-night buses in the transportation bill. People who work nights need a way home. Thanks for your time.",
    tweetText:
      'People who work nights need a way home. {handle}, please fund late-night bus service.',
  },
  libraryGrants: {
    publisherKey: 'libraries',
    ageMs: 3 * DAY_MS,
    participationRate: 0.15,
    citizenMethod: 'email',
    title: 'Ask the budget negotiators to protect library grants',
    body: 'A few members will settle the final numbers. Tell them what your library means to you: a sentence in your own words goes a long way.',
    talkingPoints: [
      'For many people, the library is the only place to get online.',
      'Grants pay for interlibrary loans, talking books and summer reading.',
    ],
    methods: ['call', 'email', 'fax'],
    targetOfficialKeys: ['marchetti', 'raman'],
    script:
      "Hi, I'm {name}, calling from {zip}. As the budget is settled, I'm asking {official} to protect grants to public libraries. Thank you.",
    emailSubject: 'Protect grants to public libraries',
    letterTemplate: buildLetter(
      'As you settle the budget, please protect grants to public libraries.',
      'My library is where neighbors apply for jobs, children learn to love reading and older people get help with forms. Few public dollars reach so many people.',
    ),
  },
  mailBallots: {
    publisherKey: 'fairVote',
    ageMs: 9 * DAY_MS,
    deadlineOffsetMs: -2 * DAY_MS,
    participationRate: 0.15,
    citizenMethod: 'call',
    state: 'closed',
    title: 'Tell the Senate: count every ballot mailed on time',
    body: 'A ballot postmarked by Election Day should count even when the mail is slow. The Senate is about to decide whether it does.',
    talkingPoints: ['Service members and rural voters depend on the mail.'],
    methods: ['call'],
    chamber: 'senate',
    script:
      "Hi, I'm {name}, a voter in {zip}. I'm asking {official} to make sure that every ballot mailed by Election Day is counted. Thank you.",
  },
  schoolFountains: {
    publisherKey: 'cleanWater',
    ageMs: HOUR_MS,
    state: 'draft',
    title: 'Test the water in every school',
    body: 'Many schools have never tested their drinking fountains. A new bill would pay for yearly tests and for filters where they are needed.',
    talkingPoints: ['A test costs less than a textbook.'],
    methods: ['call', 'email'],
    script:
      "Hi, I'm {name}, a constituent in {zip}. I'm asking {official} to cosponsor the bill to test drinking water in every school. Thank you.",
    emailSubject: 'Please cosponsor school water testing',
    letterTemplate: buildLetter(
      'Parents should not have to wonder whether the school fountain is safe. Please cosponsor the bill to test drinking water in every school, every year.',
    ),
  },
};
