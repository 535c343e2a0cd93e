export const METHOD_LABELS = {
  call: { name: 'Call', pastTense: 'called', icon: 'phone' },
  email: { name: 'Email', pastTense: 'emailed', icon: 'email-outline' },
  fax: { name: 'Fax', pastTense: 'faxed', icon: 'fax' },
  tweet: { name: 'Tweet', pastTense: 'tweeted', icon: 'at' },
  petition: {
    name: 'Petition',
    pastTense: 'signed',
    icon: 'signature-freehand',
  },
  donate: { name: 'Donation', pastTense: 'donated', icon: 'heart-outline' },
};

export const VISIBILITY_LABELS = {
  public: {
    name: 'Public',
    icon: 'earth',
    description: 'Anyone can see it in Community.',
  },
  friends: {
    name: 'Friends',
    icon: 'account-multiple-outline',
    description: 'Only your friends can see it.',
  },
  private: {
    name: 'Private',
    icon: 'lock-outline',
    description: 'Only you can see it. It still counts in the total.',
  },
};

export const PUBLISHER_TYPE_LABELS = {
  organization: 'Organization',
  official: "Official's office",
};
