import { createAction } from '../../support/fixtures/actions.js';
import {
  createNewYorkDelegation,
  createOfficial,
} from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { setUpTestServer } from '../../support/testServer.js';

async function getReach(publisher, content) {
  const { body } = await publisher.editor
    .post(`/v1/publishers/${publisher.id}/reach`, content)
    .expect(200);
  return body;
}

describe('with a fax gateway', () => {
  const server = setUpTestServer();
  let publisher;
  let delegation;

  beforeAll(async () => {
    publisher = await createPublisher(server);
    delegation = await createNewYorkDelegation(server);
    await createOfficial(server, {
      state: 'TX',
      website: 'https://senate.test/',
    });
    await createOfficial(server, { state: 'TX', active: false });
  });

  test('counts the active officials that each method reaches', async () => {
    expect(await getReach(publisher, {})).toMatchObject({
      targetCount: 4,
      countByMethod: { call: 4, email: 3, fax: 3, tweet: 3 },
      contactPageCount: 1,
    });
  });

  test('counts only the chosen chamber', async () => {
    expect((await getReach(publisher, { chamber: 'house' })).targetCount).toBe(
      1,
    );
  });

  test('weighs the tweet with the handles of the specific targets', async () => {
    const reach = await getReach(publisher, {
      targetMode: 'specific',
      targetOfficialIds: [delegation.raman.id],
      tweetText: 'Vote no',
    });

    expect(reach.tweetWeight).toBe('Vote no @RepRaman'.length);
  });
});

describe('without a fax gateway', () => {
  const server = setUpTestServer({ environment: { FAX_ADDRESS: '' } });
  let publisher;

  beforeAll(async () => {
    publisher = await createPublisher(server);
    await createNewYorkDelegation(server);
  });

  async function publishWithMethods(methods) {
    const draft = await createAction(server, publisher, {
      state: 'draft',
      methods,
    });
    return (await publisher.editor.post(`/v1/actions/${draft.id}/publish`))
      .body;
  }

  test('fax reaches nobody', async () => {
    expect(await getReach(publisher, {})).toMatchObject({
      isFaxAvailable: false,
      countByMethod: { fax: 0 },
    });
  });

  test('fax as the only method blocks publishing', async () => {
    const { error } = await publishWithMethods(['fax']);

    expect(error.fields.methods).toContain("Faxing isn't set up");
  });

  test('fax beside another method publishes as unavailable', async () => {
    expect(await publishWithMethods(['call', 'fax'])).toMatchObject({
      state: 'published',
      isFaxAvailable: false,
    });
  });
});
