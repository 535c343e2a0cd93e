import { dropDatabase } from '../../dev/databases.js';

export default function dropTemplateDatabase() {
  return dropDatabase(process.env.TEMPLATE_DATABASE);
}
