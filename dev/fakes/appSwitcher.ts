import type { AppSwitcher } from '../../app/src/services/device/appSwitcher';

export const appSwitcher: AppSwitcher = { setSnapshotHidden: async () => {} };
