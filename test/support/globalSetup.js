import { runCommand } from '../../server/platform/commandLine.js';
import { applyMigrations } from '../../server/platform/migrations.js';
import { createTestDatabase } from './databases.js';

export default function createTemplateDatabase() {
  return runCommand(async () => {
    const template = await createTestDatabase({ isEmpty: true });
    await applyMigrations(template.url);
    process.env.TEMPLATE_DATABASE = template.name;
  });
}
