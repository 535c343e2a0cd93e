import { runCommand } from '../../../server/platform/commandLine.js';
import { findChromium } from '../../support/chromium.js';
import createTemplateDatabase from '../../support/globalSetup.js';
import dropTemplateDatabase from '../../support/globalTeardown.js';
import { buildPreview } from '../../support/previewBuild.js';

export default async function prepareBrowserTests() {
  await runCommand(findChromium);
  await buildPreview();
  await createTemplateDatabase();
  return dropTemplateDatabase;
}
