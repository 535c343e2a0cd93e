import { buildConsoleLink } from '@townbell/common/links.js';

import { APPLICATION_CONTENT } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

test.each([
  ['verify', 'Application approved'],
  ['decline', 'Application declined'],
])(
  'a repeated %s notifies the applicant once',
  async (decision, expectedTitle) => {
    const admin = await createUser(server, { role: 'admin' });
    const applicant = await createUser(server);
    const { body: application } = await applicant.post(
      '/v1/publishers',
      APPLICATION_CONTENT,
    );
    const path = `/v1/admin/publishers/${application.id}/${decision}`;

    await Promise.all([
      admin.post(path).expect(200),
      admin.post(path).expect(200),
    ]);

    expect((await applicant.get('/v1/notifications')).body.items).toMatchObject(
      [
        {
          title: expectedTitle,
          data: { url: buildConsoleLink(application.id) },
        },
      ],
    );
  },
);
