import { DEFAULT_ACTION_CONTENT } from '@townbell/common/schemas/actions.js';
import fc from 'fast-check';

import {
  ACTION_CONTENT,
  createAction,
} from '../../support/fixtures/actions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

let publisher;

beforeEach(async () => {
  publisher = await createPublisher(server);
});

function postDraft(content) {
  return publisher.editor.post('/v1/actions', {
    publisherId: publisher.id,
    title: 'Act now',
    ...content,
  });
}

test('a draft needs only a title', async () => {
  const { body } = await postDraft().expect(201);

  expect(body).toMatchObject({ ...DEFAULT_ACTION_CONTENT, state: 'draft' });
});

test('a state in the request is ignored', async () => {
  const { body } = await postDraft({ ...ACTION_CONTENT, state: 'published' });

  expect(body.state).toBe('draft');
});

test.each([
  ['title', ' '],
  ['emailSubject', 'Hello\nBcc: other@example.test'],
  ['donateUrl', 'http://cleanwater.test/'],
  ['donateUrl', 'https://user@cleanwater.test/'],
  ['petitionGoal', 0],
  ['petitionGoal', 2 ** 31],
  ['deadline', 'Thursday'],
])('%s = %j is refused at that field', async (field, value) => {
  const { body } = await postDraft({ [field]: value }).expect(400);

  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('no field value gives a server error on saving or publishing', async () => {
  const fieldArbitrary = fc.constantFrom(
    'title',
    ...Object.keys(DEFAULT_ACTION_CONTENT),
  );
  const valueArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
  );

  const property = fc.asyncProperty(
    fieldArbitrary,
    valueArbitrary,
    async (field, value) => {
      const saveResponse = await postDraft({
        ...ACTION_CONTENT,
        [field]: value,
      });
      const lastResponse = saveResponse.ok
        ? await publisher.editor.post(
            `/v1/actions/${saveResponse.body.id}/publish`,
          )
        : saveResponse;
      expect([200, 400]).toContain(lastResponse.status);
    },
  );
  await fc.assert(property, { numRuns: 100 });
});

test('a deleted draft is not found', async () => {
  const { body: draft } = await postDraft();

  await publisher.editor.delete(`/v1/actions/${draft.id}`).expect(204);

  await publisher.editor.get(`/v1/actions/${draft.id}`).expect(404);
});

test('a published action cannot be deleted', async () => {
  const action = await createAction(server, publisher);

  await publisher.editor.delete(`/v1/actions/${action.id}`).expect(409);
});

test('duplicating an expired action gives a draft without the deadline', async () => {
  const action = await createAction(server, publisher, {
    deadline: new Date('2020-01-01'),
  });

  const { body } = await publisher.editor
    .post(`/v1/actions/${action.id}/duplicate`)
    .expect(201);

  expect(body).toMatchObject({
    ...ACTION_CONTENT,
    state: 'draft',
    deadline: null,
    publishedAt: null,
  });
});

describe.each(['citizen', 'editor', 'admin'])(
  'the %s role without a PublisherEditor row',
  role => {
    test.each([
      ['get', '', 404],
      ['patch', '', 403],
      ['delete', '', 403],
      ['post', '/check', 403],
      ['post', '/publish', 403],
      ['post', '/close', 403],
      ['post', '/duplicate', 403],
    ])('%s draft%s gives %i', async (method, suffix, expectedStatus) => {
      const user = await createUser(server, { role });
      const { body: draft } = await postDraft();

      await user[method](`/v1/actions/${draft.id}${suffix}`).expect(
        expectedStatus,
      );
    });
  },
);
