import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserCog from 'lucide-react-native/icons/user-cog';

import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';
import { StaffDetailScreen } from '../../screens/staff/StaffDetailScreen';
import { StaffFormScreen, type StaffFormParams } from '../../screens/staff/StaffFormScreen';
import { StaffListScreen } from '../../screens/staff/StaffListScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Staff: undefined;
    StaffDetail: { staffId: string };
    StaffForm: StaffFormParams;
    AuditLog: undefined;
  }
}

export const staffFeature: Feature = {
  screens: {
    Staff: StaffListScreen,
    StaffDetail: StaffDetailScreen,
    StaffForm: StaffFormScreen,
    AuditLog: AuditLogScreen,
  },
  modules: [
    {
      route: 'Staff',
      titleKey: 'staff.title',
      icon: UserCog,
      isPermitted: requireAny('read_staff'),
      group: 'administration',
      quickAction: { homes: ['dashboard'], order: 50 },
    },
    {
      route: 'AuditLog',
      titleKey: 'audit.title',
      icon: ScrollText,
      isPermitted: requireAny('read_audit_log'),
      group: 'administration',
    },
  ],
};
