import { checkPrerequisites } from '../../dev/scripts/prerequisites';
import { exportWebBuild } from './webBuild';

export default async function setUpRun(): Promise<void> {
  await checkPrerequisites();
  exportWebBuild();
}
