/**
 * Besides a publisher's columns: `followRate` is the fraction of users who follow,
 * and `isFollowedByCitizen` and `isEditedByEditor` refer to those test logins.
 */
export const PUBLISHERS = {
  cleanWater: {
    followRate: 0.8,
    isFollowedByCitizen: true,
    isEditedByEditor: true,
    type: 'organization',
    name: 'Clean Water Now',
    bio: 'Parents, plumbers and nurses working for safe drinking water at every tap in the country.',
    website: 'https://cleanwater.test/',
    domains: ['cleanwater.test'],
  },
  fairVote: {
    followRate: 0.7,
    isFollowedByCitizen: true,
    type: 'organization',
    name: 'Fair Vote League',
    bio: 'Every eligible voter should be able to cast a ballot and have it counted. We organize to keep it that way.',
    website: 'https://fairvote.test/',
    domains: ['fairvote.test'],
  },
  transit: {
    followRate: 0.4,
    isFollowedByCitizen: true,
    type: 'organization',
    name: 'Transit Riders United',
    bio: 'Riders and drivers who want buses and trains that come often, run late and reach every neighborhood.',
    website: 'https://transitriders.test/',
    domains: ['transitriders.test'],
  },
  libraries: {
    followRate: 0.3,
    type: 'organization',
    name: 'Open Shelves Alliance',
    bio: 'Readers and librarians keeping public libraries open, staffed and free.',
    website: 'https://openshelves.test/',
    domains: ['openshelves.test'],
  },
  schoolMeals: {
    followRate: 0.45,
    isFollowedByCitizen: true,
    type: 'organization',
    name: 'Full Lunchbox Project',
    bio: 'No child learns well on an empty stomach. We campaign for school meals, all year round.',
    website: 'https://fulllunchbox.test/',
    domains: ['fulllunchbox.test'],
  },
  okaforOffice: {
    followRate: 0.25,
    type: 'official',
    name: 'Office of Sen. Dana Okafor',
    bio: 'Town halls, bills in progress and ways to weigh in, from the staff of Senator Okafor.',
    website: 'https://okafor.senate.test/',
    domains: [],
    officialKey: 'okafor',
  },
};

/** Waits in the admin's verification queue. */
export const APPLICATION = {
  type: 'organization',
  name: 'Shade Tree Coalition',
  bio: 'Neighbors planting and protecting street trees on the hottest blocks of our cities.',
  website: 'https://shadetree.test/',
  domains: ['shadetree.test'],
};
