import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Ticket from 'lucide-react-native/icons/ticket';

import type { Student } from '../../hooks/students';
import { ExitPermitFormScreen } from '../../screens/exits/ExitPermitFormScreen';
import { ExitPermitScreen } from '../../screens/exits/ExitPermitScreen';
import { ExitPermitsScreen } from '../../screens/exits/ExitPermitsScreen';
import { GateScanScreen } from '../../screens/gate/GateScanScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    ExitPermits: undefined;
    ExitPermit: { permitId: string };
    ExitPermitForm: { student: Student } | undefined;
    GateScan: undefined;
  }
}

export const exitsFeature: Feature = {
  screens: {
    ExitPermits: ExitPermitsScreen,
    ExitPermit: ExitPermitScreen,
    ExitPermitForm: ExitPermitFormScreen,
    GateScan: GateScanScreen,
  },
  modules: [
    {
      route: 'ExitPermits',
      titleKey: 'exits.title',
      icon: Ticket,
      isPermitted: requireAny('manage_student_affairs', 'teach'),
      group: 'students',
      tab: 'permits',
      quickAction: { homes: ['dashboard'], order: 15 },
    },
    {
      route: 'ExitPermitForm',
      titleKey: 'exits.issue.title',
      icon: Ticket,
      isPermitted: requireAny('manage_student_affairs'),
      quickAction: { homes: ['counsellorToday'], order: 10 },
    },
    {
      route: 'GateScan',
      titleKey: 'gate.title',
      icon: ScanQrCode,
      isPermitted: requireAny('scan_gate'),
      group: 'students',
      tab: 'gate',
      quickAction: { homes: ['dashboard', 'today', 'counsellorToday'], order: 20 },
    },
  ],
};
