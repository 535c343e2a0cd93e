import { test as baseTest, expect } from '@playwright/test';

import { findChromium } from '../../support/chromium.js';
import { servePreview } from '../../support/previewBuild.js';
import { startTestServer } from '../../support/testServer.js';

const SESSION_STORAGE_KEY = 'phone-1\\v1:session';
// A phone that opens signed in has already allowed notifications.
const PERMISSION_STORAGE_ITEMS = [
  { name: 'phone-1:notificationPermission', value: '"granted"' },
  { name: 'phone-1\\v1:hasRequestedNotificationPermission', value: 'true' },
];
// Chromium itself logs every refused request and dropped socket as an error.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

export async function buildStorageState(origin, user) {
  const { body: profile } = await user.get('/v1/me').expect(200);
  const session = JSON.stringify({ token: user.token, user: profile });
  return {
    cookies: [],
    origins: [
      {
        origin,
        localStorage: [
          { name: SESSION_STORAGE_KEY, value: session },
          ...PERMISSION_STORAGE_ITEMS,
        ],
      },
    ],
  };
}

function collectErrors(page, errors) {
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
}

/** Each test gets its own server and database, and fails on any console error. */
export const test = baseTest.extend({
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({ ...launchOptions, executablePath: findChromium() }),
    { scope: 'worker' },
  ],

  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  /** `openPhone(user, { link, ...contextOptions })`; without a user, a fresh install. */
  async openPhone({ browser, server }, provide) {
    const preview = await servePreview(server.url);
    const contexts = [];
    const errors = [];

    await provide(async (user, { link = '', ...contextOptions } = {}) => {
      const storageState = user
        ? await buildStorageState(preview.url, user)
        : undefined;
      const context = await browser.newContext({
        storageState,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      collectErrors(page, errors);
      await page.goto(`${preview.url}/phone.html#${link}`);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    await preview.close();
    expect(errors).toEqual([]);
  },
});

export { expect };
