import { createAction } from '../support/fixtures/actions.js';
import {
  createCompletion,
  postCompletion,
} from '../support/fixtures/completions.js';
import { createNewYorkDelegation } from '../support/fixtures/officials.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import { waitForSubscription } from './support/feeds.js';
import {
  findButton,
  findText,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/phone.js';
import { expect, test as baseTest } from './support/test.js';

const test = baseTest.extend({
  async action({ server }, provide) {
    await provide(await createAction(server, await createPublisher(server)));
  },
  /** `signPetition(displayName)` resolves to a function that makes the signature private. */
  async signPetition({ server, action }, provide) {
    await provide(async displayName => {
      const signer = await createUser(server, { displayName });
      const { id } = await createCompletion(server, signer, action);
      return () =>
        signer.patch(`/v1/completions/${id}`, { visibility: 'private' });
    });
  },
  async openCommunity({ server, openPhone }, provide) {
    await provide(async () => {
      const viewer = await createUser(server);
      const page = await openPhone(viewer);
      await openTab(page, 'Community');
      await waitForSubscription(server, viewer, 'community');
      return page;
    });
  },
});

function findRow(page, displayName) {
  return findText(page, displayName, { exact: true });
}

async function addSigners(signPetition, signerCount) {
  for (let index = 1; index <= signerCount; index += 1) {
    await signPetition(`Signer ${index}`);
  }
}

async function scrollToRow(page, displayName) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(findRow(page, displayName)).toBeInViewport({ timeout: 400 });
  }).toPass({ intervals: [0] });
}

test("a third person sees someone's calls arrive as one row, without refreshing", async ({
  server,
  action,
  openCommunity,
}) => {
  const { okafor, raman } = await createNewYorkDelegation(server);
  const caller = await createUser(server, { displayName: 'Maya Torres' });
  const page = await openCommunity();

  await postCompletion(caller, action, {
    method: 'call',
    officialId: okafor.id,
  });
  await expect(findText(page, 'Maya Torres made a call')).toBeVisible();
  await postCompletion(caller, action, {
    method: 'call',
    officialId: raman.id,
  });

  await expect(findText(page, /Maya Torres made/)).toHaveText(
    'Maya Torres made 2 calls',
  );
});

test('"Most active now" counts up live', async ({
  signPetition,
  openCommunity,
}) => {
  await signPetition('Maya Torres');
  const page = await openCommunity();
  await expect(findText(page, '+1 this hour')).toBeVisible();

  await signPetition('Jonah Ortiz');

  await expect(findText(page, '+2 this hour')).toBeVisible();
});

test('once scrolled, nothing moves and new rows wait behind a pill', async ({
  signPetition,
  openCommunity,
}) => {
  await addSigners(signPetition, 30);
  const page = await openCommunity();
  await scrollToRow(page, 'Signer 1');
  await signPetition('Maya Torres');
  await expect(findButton(page, '1 new')).toBeVisible();
  const initialBox = await findRow(page, 'Signer 1').boundingBox();

  await signPetition('Jonah Ortiz');
  await expect(findButton(page, '2 new')).toBeVisible();
  expect(await findRow(page, 'Signer 1').boundingBox()).toEqual(initialBox);
  await pressButton(page, '2 new');

  await expect(findRow(page, 'Jonah Ortiz')).toBeInViewport();
  await expect(findButton(page, /new$/)).toBeHidden();
});

test('after a burst that frames truncate, scrolling reaches every row', async ({
  server,
  action,
  openCommunity,
}) => {
  const names = Array.from({ length: 60 }, (_, index) => `Signer ${index}`);
  const signers = await Promise.all(
    names.map(displayName => createUser(server, { displayName })),
  );
  const page = await openCommunity();
  const seenNames = new Set();

  await Promise.all(signers.map(signer => postCompletion(signer, action)));
  await expect(findText(page, '+60 this hour')).toBeVisible();
  await createCompletion(
    server,
    await createUser(server, { displayName: 'Maya Torres' }),
    action,
  );
  await expect(findRow(page, 'Maya Torres')).toBeVisible();
  await page.mouse.move(200, 500);

  await expect(async () => {
    const visibleNames = await page.getByText(/^Signer \d+$/).allTextContents();
    visibleNames.forEach(name => seenNames.add(name));
    await page.mouse.wheel(0, 200);
    expect(seenNames).toEqual(new Set(names));
  }).toPass({ intervals: [150] });
});

test('a narrowed row leaves the screen and the cache', async ({
  signPetition,
  openCommunity,
}) => {
  const makePrivate = await signPetition('Maya Torres');
  const page = await openCommunity();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Maya Torres');

  await makePrivate();

  await expect(findRow(page, 'Maya Torres')).toBeHidden();
  await expect.poll(readStorage).not.toContain('Maya Torres');
});

test("blocking a row's person removes their rows", async ({
  signPetition,
  openCommunity,
}) => {
  await signPetition('Maya Torres');
  const page = await openCommunity();

  await pressButton(page, 'Options for Maya Torres');
  await pressDialogButton(page, 'Block');
  await expect(findText(page, 'Block Maya Torres?')).toBeVisible();
  await pressDialogButton(page, 'Block');

  await expect(findText(page, 'No public activity yet')).toBeVisible();
});

test('Community keeps its rows while offline and then catches up', async ({
  signPetition,
  openCommunity,
}) => {
  const makePrivate = await signPetition('Maya Torres');
  const page = await openCommunity();
  await expect(findRow(page, 'Maya Torres')).toBeVisible();

  await page.context().setOffline(true);
  await expect(findText(page, 'Live', { exact: true })).toBeHidden();
  await makePrivate();
  await signPetition('Jonah Ortiz');
  await expect(findRow(page, 'Maya Torres')).toBeVisible();
  await page.context().setOffline(false);

  await expect(findRow(page, 'Jonah Ortiz')).toBeVisible();
  await expect(findRow(page, 'Maya Torres')).toBeHidden();
  await expect(findText(page, 'Live', { exact: true })).toBeVisible();
});
