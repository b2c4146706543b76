import Award from 'lucide-react-native/icons/award';

import type { NotificationKind } from '../notifications/notificationKind';

const recognitionReceived: NotificationKind<{ recognition_id: string; title: string }> = {
  icon: Award,
  tone: 'warning',
  describe: ({ title }, t) => ({ title: t('recognition.notificationTitle'), body: title }),
  open: ({ recognition_id }, navigation) =>
    navigation.navigate('RecognitionDetail', { recognitionId: recognition_id }),
};

export const recognitionNotificationKinds = { recognition_received: recognitionReceived };
