import {
  allowBlank,
  createLineSchema,
  idSchema,
  stateSchema,
  zipSchema,
} from '@townbell/common/schemas/fields.js';
import {
  districtSchema,
  officialNameSchema,
  officialSchema,
} from '@townbell/common/schemas/officials.js';
import { z } from 'zod';

import { requireFound } from '../platform/errors.js';
import { parsePageQuery } from '../platform/paging.js';
import { parseId, parseInput } from '../platform/validation.js';
import { getDelegation } from './delegations.js';
import { lookUpZip, requireValidDistrict } from './districts.js';
import { addOfficial, editOfficial } from './editing.js';
import { findOfficial } from './officials.js';
import { searchOfficials } from './search.js';
import { getDirectoryStatus } from './status.js';

const zipQuerySchema = z.object({ zip: zipSchema });
const seatQuerySchema = z.object({
  state: stateSchema,
  district: allowBlank(z.coerce.number().pipe(districtSchema)).default(null),
});
const searchQuerySchema = z.object({
  q: createLineSchema({ min: 0, max: 100 }).default(''),
});
const sortKeySchema = z.tuple([z.boolean(), officialNameSchema, idSchema]);

function parseSearchQuery(query) {
  return {
    text: parseInput(searchQuerySchema, query).q,
    ...parsePageQuery(query, sortKeySchema),
  };
}

export function registerDirectoryRoutes(router, context) {
  const { database } = context;

  router.get('/v1/districts', async (request, response) => {
    const { zip } = parseInput(zipQuerySchema, request.query);
    response.json(await lookUpZip(database, zip));
  });

  router.get('/v1/officials', async (request, response) => {
    if (request.query.state === undefined) {
      const search = parseSearchQuery(request.query);
      response.json(await searchOfficials(database, search));
    } else {
      const seat = parseInput(seatQuerySchema, request.query);
      requireValidDistrict(seat);
      response.json(await getDelegation(database, seat));
    }
  });

  router.get('/v1/officials/:id', async (request, response) => {
    const official = await findOfficial(database, parseId(request.params.id));
    response.json(requireFound(official));
  });

  router.get('/v1/admin/directory', async (request, response) => {
    response.json(await getDirectoryStatus(context));
  });

  router.get('/v1/admin/officials', async (request, response) => {
    const search = parseSearchQuery(request.query);
    response.json(
      await searchOfficials(database, { ...search, includeInactive: true }),
    );
  });

  router.post('/v1/admin/officials', async (request, response) => {
    const official = parseInput(officialSchema, request.body);
    response.status(201).json(await addOfficial(context, official));
  });

  router.patch('/v1/admin/officials/:id', async (request, response) => {
    const id = parseId(request.params.id);
    const changes = parseInput(z.looseObject({}), request.body);
    response.json(await editOfficial(context, id, changes));
  });
}
