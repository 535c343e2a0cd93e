import { DAY_MS, HOUR_MS } from '@townbell/common/constants.js';

/** Petitions and donation drives. ../actions.js describes the extra fields. */
export const SUPPORT_ACTIONS = {
  electionHoliday: {
    publisherKey: 'fairVote',
    ageMs: DAY_MS,
    deadlineOffsetMs: 45 * DAY_MS,
    participationRate: 0.8,
    title: 'Make Election Day a public holiday',
    body: 'Nobody should have to choose between a shift and a ballot. We will deliver this petition to the leaders of both chambers.',
    methods: ['petition'],
    petitionText:
      'We, the undersigned, ask Congress to make Election Day a public holiday, so that work and school keep no eligible citizen from voting.',
    petitionGoal: 500,
  },
  waterFilters: {
    publisherKey: 'cleanWater',
    ageMs: 4 * DAY_MS,
    participationRate: 0.12,
    title: 'Send filters to families still waiting for new pipes',
    body: 'Replacing a service line can take years. A $25 gift gives one household a certified filter and six months of cartridges.',
    methods: ['donate'],
    donateUrl: 'https://give.cleanwater.test/filters',
  },
  paidLeave: {
    publisherKey: 'okaforOffice',
    ageMs: 30 * HOUR_MS,
    participationRate: 0.2,
    title: 'Add your name to the paid family leave bill',
    body: 'Senator Okafor will enter the number of supporters into the record at the committee hearing.',
    methods: ['petition'],
    petitionText:
      'We support twelve weeks of paid leave for every worker who welcomes a child or cares for a seriously ill relative.',
  },
  testResults: {
    publisherKey: 'cleanWater',
    ageMs: 20 * DAY_MS,
    deadlineOffsetMs: -6 * DAY_MS,
    participationRate: 0.4,
    citizenMethod: 'petition',
    state: 'closed',
    title: 'Put every water test result online',
    body: 'We passed our goal and delivered your signatures. Thank you.',
    methods: ['petition'],
    petitionText:
      'We ask Congress to require water utilities to publish every test result online, in plain language, within a week.',
    petitionGoal: 100,
  },
  raffle: {
    publisherKey: 'cleanWater',
    ageMs: 25 * DAY_MS,
    state: 'removed',
    title: 'Give today for a chance to win a kayak',
    body: 'Every gift this week enters you in our raffle.',
    methods: ['donate'],
    donateUrl: 'https://give.cleanwater.test/raffle',
  },
};
