import { letterSchema } from '@townbell/common/schemas/letters.js';

import { requireFound } from '../platform/errors.js';
import { buildSinglePage } from '../platform/paging.js';
import { parseId, parseInput } from '../platform/validation.js';
import { findLetter } from './letterViews.js';
import { queueLetters, retryLetter } from './queueing.js';

function parseLetterKey(request) {
  return { userId: request.user.id, completionId: parseId(request.params.id) };
}

export function registerLetterRoutes(router, context) {
  router.post('/v1/actions/:id/letters', async (request, response) => {
    const letters = await queueLetters(context, request.user.id, {
      actionId: parseId(request.params.id),
      ...parseInput(letterSchema, request.body),
    });
    response.status(201).json(buildSinglePage(letters));
  });

  router.get('/v1/completions/:id/letter', async (request, response) => {
    const letter = await findLetter(context.database, parseLetterKey(request));
    response.json(requireFound(letter));
  });

  router.post('/v1/completions/:id/letter/retry', async (request, response) => {
    response.json(await retryLetter(context, parseLetterKey(request)));
  });
}
