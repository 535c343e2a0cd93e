import { DEFAULT_ACTION_CONTENT } from '@townbell/common/schemas/actions.js';
import { formatCount } from '@townbell/common/text.js';
import fc from 'fast-check';

import {
  actionFormSchema,
  convertToFormValues,
} from '../../../src/containers/Console/formSchemas';
import { pickChangedFields } from '../../../src/utils/changes';

const DRAFT = {
  ...DEFAULT_ACTION_CONTENT,
  title: 'Act now',
  methods: ['petition'],
};

function parseForm(overrides) {
  return actionFormSchema.safeParse({
    ...convertToFormValues(DRAFT),
    ...overrides,
  });
}

test('a pasted list becomes talking points without markers or blank lines', () => {
  const { data } = parseForm({
    talkingPoints: '• First\r\n\r\n2. Second\n9.2 million homes',
  });

  expect(data.talkingPoints).toEqual(['First', 'Second', '9.2 million homes']);
});

test('an invalid talking point is reported at the whole field', () => {
  const { error } = parseForm({ talkingPoints: `First\n${'x'.repeat(301)}` });

  expect(error.issues).toMatchObject([{ path: ['talkingPoints'] }]);
});

test('a goal is read with or without thousands separators', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 100_000_000 }),
    goal => {
      expect(parseForm({ petitionGoal: String(goal) }).data.petitionGoal).toBe(
        goal,
      );
      expect(
        parseForm({ petitionGoal: formatCount(goal) }).data.petitionGoal,
      ).toBe(goal);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each(['1.000', '1,5', '1e3', '10k', '0'])(
  'goal %j is refused',
  petitionGoal => {
    expect(parseForm({ petitionGoal }).error.issues[0].message).toContain(
      'whole number',
    );
  },
);

test('an invalid hidden field does not block saving', () => {
  expect(parseForm({ donateUrl: 'not a URL' }).data.donateUrl).toBeNull();
});

test('only the edited field is sent when saving', () => {
  const { data } = parseForm({ script: 'Hello' });

  expect(pickChangedFields(data, DRAFT)).toEqual({ script: 'Hello' });
});
