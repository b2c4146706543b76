import { checkPrerequisites } from '../../dev/scripts/prerequisites';
import { START_TIME } from './Backend';
import { generateDatabaseName, runDevCommand } from './devCommand';
import { exportWebBuild } from './webBuild';

/** Seeds the database that each `Backend` copies, and returns the teardown that drops it. */
export default async function setUpRun() {
  await checkPrerequisites();
  exportWebBuild();
  const templateName = generateDatabaseName();
  await runDevCommand(templateName, 'prepare', '--now', START_TIME);
  process.env.TEMPLATE_DATABASE_NAME = templateName;
  return () => runDevCommand(templateName, 'drop');
}
