import CloudOff from 'lucide-react-native/icons/cloud-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Toilet from 'lucide-react-native/icons/toilet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  QuickActionGrid,
  SectionHeader,
  useHaptics,
  useIsOnline,
} from '../../components';
import { useEndPass, useIsLessonUnderWay, useStartPass, type OpenPass } from '../../hooks/passes';
import { useProfile } from '../../hooks/profile';
import { translateError } from '../../i18n';
import { createId } from '../../services/api/createId';
import type { Schemas } from '../../services/api/types';
import { PassTimer } from './PassTimer';

interface PassActionsProps {
  sheet: Schemas['Sheet'];
  entry: Schemas['Entry'];
  pass: OpenPass | undefined;
  onClose: () => void;
}

const DESTINATIONS = [
  { destination: 'toilet', icon: Toilet },
  { destination: 'clinic', icon: Stethoscope },
  { destination: 'counsellor', icon: HeartHandshake },
] as const;

/** Starts or ends a student's classroom pass. Renders nothing when the user cannot do either. */
export function PassActions({ sheet, entry, pass, onClose }: PassActionsProps) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const isOnline = useIsOnline();
  const isUnderWay = useIsLessonUnderWay(sheet);
  const { assignment_kinds } = useProfile();
  const [id] = useState(createId);
  const startPass = useStartPass();
  const endPass = useEndPass();
  const canWrite = sheet.is_own || assignment_kinds.includes('student_affairs');
  if (!canWrite || !isUnderWay || entry.admin?.origin === 'exit') return null;

  const error = startPass.error ?? endPass.error;
  const disabled = !isOnline || startPass.isPending || endPass.isPending;
  const callbacks = {
    onSuccess() {
      haptics.success();
      onClose();
    },
    onError: () => haptics.error(),
  };
  const startActions = DESTINATIONS.map(({ destination, icon }) => ({
    icon,
    disabled,
    label: t(`passes.destinations.${destination}`),
    onPress: () =>
      startPass.mutate(
        { id, sheet_id: sheet.id, student_id: entry.student_id, destination },
        callbacks,
      ),
  }));

  return (
    <>
      <SectionHeader
        title={t('passes.title')}
        trailing={
          pass && (
            <View>
              <PassTimer pass={pass} />
            </View>
          )
        }
      />
      {!isOnline && <Banner tone="warning" icon={CloudOff} message={t('passes.offline')} />}
      {isOnline && error && <Banner tone="danger" message={translateError(error)} />}
      {pass ? (
        <Button
          icon={Undo2}
          label={t('passes.end')}
          disabled={disabled}
          isLoading={endPass.isPending}
          onPress={() => endPass.mutate(pass.id, callbacks)}
        />
      ) : (
        <QuickActionGrid actions={startActions} columnCount={3} />
      )}
    </>
  );
}
