import { ACTION_CONTENT } from '../fixtures/actions.js';
import { buildEventContent } from '../fixtures/events.js';
import { prepareAction, prepareEvent, preparePublisher } from './preparers.js';

const PROFILE = {
  bio: 'Clean water for all.',
  website: 'https://cleanwater.test/',
  domains: ['water.test'],
};
const TARGETING = {
  targetMode: 'my_officials',
  chamber: 'senate',
  tweetText: ACTION_CONTENT.tweetText,
};

function prepareNewAction({ publisher }) {
  return { body: { ...ACTION_CONTENT, publisherId: publisher.id } };
}

function prepareNewEvent({ server, publisher }) {
  return {
    body: buildEventContent(server, {
      publisherId: publisher.id,
      capacity: 40,
    }),
  };
}

function prepareEventEdit(scenario) {
  const body = buildEventContent(scenario.server, { capacity: 40 });
  return prepareEvent('published', body)(scenario);
}

export const EDITOR_ROUTES = [
  ['PATCH /v1/publishers/:id', 200, preparePublisher(PROFILE)],
  ['GET /v1/publishers/:id/all-actions', 200, preparePublisher()],
  ['GET /v1/publishers/:id/audience', 200, preparePublisher()],
  ['POST /v1/publishers/:id/reach', 200, preparePublisher(TARGETING)],

  ['POST /v1/actions', 201, prepareNewAction],
  ['PATCH /v1/actions/:id', 200, prepareAction('draft', ACTION_CONTENT)],
  ['DELETE /v1/actions/:id', 204, prepareAction('draft')],
  ['POST /v1/actions/:id/check', 204, prepareAction('draft')],
  ['POST /v1/actions/:id/publish', 200, prepareAction('draft')],
  ['POST /v1/actions/:id/close', 200, prepareAction('published')],
  ['POST /v1/actions/:id/duplicate', 201, prepareAction('published')],
  ['GET /v1/actions/:id/funnel', 200, prepareAction('published')],
  ['GET /v1/actions/:id/results', 200, prepareAction('published')],
  ['GET /v1/actions/:id/results.csv', 200, prepareAction('published')],

  ['GET /v1/publishers/:id/events', 200, preparePublisher()],
  ['POST /v1/events', 201, prepareNewEvent],
  ['PATCH /v1/events/:id', 200, prepareEventEdit],
  ['DELETE /v1/events/:id', 204, prepareEvent('draft')],
  ['POST /v1/events/:id/publish', 200, prepareEvent('draft')],
  ['POST /v1/events/:id/cancel', 200, prepareEvent('published')],
  ['POST /v1/events/:id/duplicate', 201, prepareEvent('published')],
];
