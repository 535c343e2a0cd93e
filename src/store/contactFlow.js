// Calls, tweets, website messages and donations happen outside our screens, so
// each is stored before it starts and logged from the user's answer afterwards.

import { buildActionLink } from '@townbell/common/links.js';
import {
  formatOfficialName,
  listCallableOffices,
} from '@townbell/common/officials.js';
import { fillTemplate } from '@townbell/common/placeholders.js';
import { buildTweetText, buildTweetUrl } from '@townbell/common/tweets.js';
import { atom } from 'jotai';
import { v4 as createUuid } from 'uuid';

import { openLink, pendingLinkAtom } from './links';
import { createUserAtom, userAtom } from './session';
import { toastAtom } from './toast';

/**
 * The contact that awaits an answer, or null: the argument of startContact plus
 * `{ id, occurredAt }`. It is stored whole, so the question needs no network and
 * survives the app being killed during a call.
 */
export const pendingContactAtom = createUserAtom('pendingContact', null);

/** "opening" another app, "browsing" in ours, "failed" to open, or "finished". */
export const launchStatusAtom = atom('finished');

export function getContactOfficial({ officials, officialIndex }) {
  return officials[officialIndex] ?? null;
}

async function openExternalApp({ store, device }, url) {
  try {
    await device.openUrl(url);
    store.set(launchStatusAtom, 'finished');
  } catch {
    store.set(launchStatusAtom, 'failed');
  }
}

/** Dials `office` for the pending call. */
export function dialOffice(runtime, office) {
  const { store, device } = runtime;
  const contact = store.get(pendingContactAtom);
  const official = getContactOfficial(contact);
  store.set(launchStatusAtom, 'opening');
  store.set(pendingContactAtom, { ...contact, office, occurredAt: new Date() });
  device.notifications.showCallScript({
    title: `What to say to ${formatOfficialName(official)}`,
    body: fillTemplate(contact.action.script, {
      user: store.get(userAtom),
      official,
    }),
  });
  return openExternalApp(runtime, `tel:${office.phone}`);
}

/**
 * Starts contacting `officials`, one after another; a donation has none. `request`
 * is `{ action, method, officials, visibility, previousCompletions, office? }`.
 */
export async function startContact(runtime, request) {
  const { store } = runtime;
  const contact = {
    officialIndex: 0,
    completionIds: [],
    ...request,
    id: createUuid(),
    occurredAt: new Date(),
  };
  const { action, method, office } = contact;
  const official = getContactOfficial(contact);
  store.set(
    launchStatusAtom,
    method === 'email' || method === 'donate' ? 'browsing' : 'opening',
  );
  store.set(pendingContactAtom, contact);
  store.set(toastAtom, null);

  if (method === 'call') {
    await dialOffice(runtime, office ?? listCallableOffices(official)[0]);
  } else if (method === 'tweet') {
    const text = buildTweetText(action.tweetText, {
      user: store.get(userAtom),
      official,
    });
    await openExternalApp(runtime, buildTweetUrl(text));
  }
}

/** After a restart, reopens the action behind an unanswered question. */
export function startContactRecovery({ store }) {
  const contact = store.get(pendingContactAtom);
  if (contact && !store.get(pendingLinkAtom)) {
    openLink(store, buildActionLink(contact.action.id));
  }
  return [() => store.set(launchStatusAtom, 'finished')];
}
