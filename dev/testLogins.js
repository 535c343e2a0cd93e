/** The seeded accounts that the preview offers. They sign in with emailed codes. */
export const TEST_LOGINS = [
  {
    role: 'citizen',
    email: 'citizen@townbell.test',
    displayName: 'Sam Rivera',
  },
  {
    role: 'editor',
    email: 'editor@townbell.test',
    displayName: 'Erin Caldwell',
  },
  { role: 'admin', email: 'admin@townbell.test', displayName: 'Alex Nakamura' },
];
