/**
 * An event starts at `startHour`, local time, `dayOffset` days after seeding.
 * `rsvpCount` people ask to go; those over `capacity` are waitlisted.
 */
export const EVENTS = [
  {
    publisherKey: 'fairVote',
    dayOffset: 3,
    startHour: 20,
    rsvpCount: 48,
    title: 'Your first call to Congress: a friendly practice hour',
    description:
      'Nervous on the phone? Practice with a volunteer, then hear from a former staffer what happens after you hang up. Join at https://fairvote.test/practice.',
    online: true,
  },
  {
    publisherKey: 'cleanWater',
    dayOffset: 6,
    startHour: 18,
    rsvpCount: 14,
    title: 'Test your tap: a hands-on workshop',
    description:
      'Bring a sample of your tap water and leave with a result. A licensed plumber will show you how to spot a lead pipe.',
    venue: 'Bellwether Community Center, 40 Lantern Street, New York',
    state: 'NY',
    capacity: 12,
  },
  {
    publisherKey: 'okaforOffice',
    dayOffset: 12,
    startHour: 19,
    rsvpCount: 86,
    title: 'Town hall with Senator Okafor',
    description:
      'Bring your questions about the budget. Doors open half an hour early. The hall is step-free, and ASL interpretation is provided.',
    venue: 'Larkspur High School auditorium, Albany',
    state: 'NY',
    capacity: 250,
  },
  {
    publisherKey: 'transit',
    dayOffset: 30,
    startHour: 12,
    rsvpCount: 35,
    title: 'Rally for the last bus home',
    description:
      'Night-shift workers tell their stories. We will bring the signs; you bring a friend.',
    venue: 'Depot Square, Philadelphia',
    state: 'PA',
  },
  {
    publisherKey: 'cleanWater',
    dayOffset: 40,
    startHour: 10,
    rsvpCount: 0,
    status: 'draft',
    title: 'Clean water day on Capitol Hill',
    description:
      'Meet the staff of your own members, in small groups with an experienced guide.',
    venue: 'Tidewell Hall, Washington',
    state: 'DC',
    capacity: 60,
  },
];
