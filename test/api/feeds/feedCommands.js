// Each command changes the server and the model in the same way.
import { ACTIVITY_FEEDS } from '@townbell/common/feeds/ordering.js';

import { setCompletionOutcomes } from '../../../server/completions/completionWrites.js';
import { createCompletion } from '../../support/fixtures/completions.js';
import { sendRsvp } from '../../support/fixtures/events.js';
import { createOfficial } from '../../support/fixtures/officials.js';
import { getBlockKey, getPairKey, hasBlock, isShownIn } from './feedModel.js';
import { changeVisibility, moderateTarget } from './scenario.js';

function recordFirstShown(completion, step) {
  for (const feed of ACTIVITY_FEEDS) {
    if (isShownIn(feed, completion)) {
      completion.shownSteps[feed] ??= step;
    }
  }
}

async function addCompletion(input, method) {
  const { server, model, user, action, visibility, step } = input;
  if (action.isRemoved) {
    return;
  }
  const isQueued = method === 'fax';
  const official = await createOfficial(server, { active: false });
  const { id } = await createCompletion(server, user, action, {
    method,
    visibility,
    officialId: official.id,
    outcome: isQueued ? 'queued' : 'done',
  });
  const completion = {
    id,
    method,
    visibility,
    isQueued,
    author: user,
    subject: action,
    shownSteps: {},
  };
  recordFirstShown(completion, step);
  model.completions.push(completion);
}

function pickCompletion({ model, completionIndex }, isCandidate = () => true) {
  const candidates = model.completions.filter(
    completion => !completion.author.isRevoked && isCandidate(completion),
  );
  return candidates[completionIndex % candidates.length];
}

export const FEED_COMMANDS = {
  logCall: input => addCompletion(input, 'call'),
  queueLetter: input => addCompletion(input, 'fax'),
  async sendLetter(input) {
    const { server, step } = input;
    const letter = pickCompletion(input, completion => completion.isQueued);
    if (letter) {
      await server.database.runTransaction(transaction =>
        setCompletionOutcomes(server.context, transaction, [letter.id], 'sent'),
      );
      letter.isQueued = false;
      recordFirstShown(letter, step);
    }
  },
  async setVisibility(input) {
    const completion = pickCompletion(input);
    if (completion) {
      await changeVisibility(completion.author, completion, input.visibility);
      completion.visibility = input.visibility;
      recordFirstShown(completion, input.step);
    }
  },
  async setDefaultVisibility({ user, visibility }) {
    await user.patch('/v1/me', { visibilityDefault: visibility }).expect(200);
    user.visibilityDefault = visibility;
  },
  async renameUser({ user, step }) {
    await user.patch('/v1/me', { displayName: `Name ${step}` }).expect(200);
  },
  async setRsvp({ model, user, event, status, step }) {
    const key = [user.id, event.id].join();
    const rsvp = model.rsvps.get(key);
    if (!event.isRemoved && (rsvp || status !== 'cancelled')) {
      await sendRsvp(user, event, status);
      model.rsvps.set(key, {
        author: user,
        subject: event,
        step,
        ...rsvp,
        status,
      });
    }
  },
  async addFriend({ model, user, otherUser }) {
    if (!hasBlock(model, user, otherUser)) {
      await user
        .post('/v1/friend-requests', { userId: otherUser.id })
        .expect(201);
      await otherUser.post(`/v1/friend-requests/${user.id}/accept`).expect(200);
      model.friendPairs.add(getPairKey(user, otherUser));
    }
  },
  async removeFriend({ model, user, otherUser }) {
    await user.delete(`/v1/friends/${otherUser.id}`).expect(204);
    model.friendPairs.delete(getPairKey(user, otherUser));
  },
  async toggleBlock({ model, user, otherUser }) {
    const key = getBlockKey(user, otherUser);
    if (model.blocks.delete(key)) {
      await user.delete(`/v1/blocks/${otherUser.id}`).expect(204);
    } else {
      await user.put(`/v1/blocks/${otherUser.id}`).expect(204);
      model.blocks.add(key);
      model.friendPairs.delete(getPairKey(user, otherUser));
    }
  },
  async deleteUser({ user }) {
    await user.delete('/v1/me').expect(204);
    user.isRevoked = true;
  },
  async suspendUser({ server, user }) {
    await moderateTarget(
      server,
      { targetType: 'user', targetId: user.id },
      'suspend',
    );
    user.isRevoked = true;
  },
  removeAction: ({ server, action }) => removeSubject(server, 'action', action),
  removeEvent: ({ server, event }) => removeSubject(server, 'event', event),
};

async function removeSubject(server, targetType, subject) {
  if (!subject.isRemoved) {
    await moderateTarget(
      server,
      { targetType, targetId: subject.id },
      'remove',
    );
    subject.isRemoved = true;
  }
}
