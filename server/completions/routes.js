import {
  completionChangeSchema,
  completionSchema,
} from '@townbell/common/schemas/completions.js';

import { parseId, parseInput } from '../platform/validation.js';
import { setCompletionVisibility } from './completionWrites.js';
import { createCompletionRecorder } from './recorder.js';

export function registerCompletionRoutes(router, context) {
  const recordCompletion = createCompletionRecorder(context);

  router.post('/v1/actions/:id/completions', async (request, response) => {
    const completion = await recordCompletion({
      user: request.user,
      actionId: parseId(request.params.id),
      input: parseInput(completionSchema, request.body),
    });
    response.status(201).json(completion);
  });

  router.patch('/v1/completions/:id', async (request, response) => {
    const completionId = parseId(request.params.id);
    const { visibility } = parseInput(completionChangeSchema, request.body);
    response.json(
      await setCompletionVisibility(context, {
        userId: request.user.id,
        completionId,
        visibility,
      }),
    );
  });
}
