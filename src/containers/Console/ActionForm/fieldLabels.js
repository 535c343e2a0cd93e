/** The action form's labels, in screen order. */
export const FIELD_LABELS = {
  title: 'Title',
  body: 'Why it matters',
  talkingPoints: 'Talking points',
  methods: 'Ways to act',
  targetMode: 'Who people contact',
  chamber: 'Chamber',
  targetOfficialIds: 'Officials',
  script: 'Call script',
  emailSubject: 'Subject',
  letterTemplate: 'Letter',
  tweetText: 'Tweet',
  petitionText: 'Petition',
  petitionGoal: 'Signature goal',
  donateUrl: 'Donation page',
  deadline: 'Deadline',
};
