import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Banner,
  Card,
  Chip,
  Icon,
  Text,
  Touchable,
  useConfirm,
  useToast,
} from '../../../components';
import { useUploads } from '../../../hooks/media';
import { useHasPermission } from '../../../hooks/profile';
import { useRemoveStudentPhoto } from '../../../hooks/students';
import { addDays, isolateLtr, useFormat, useToday } from '../../../utils';
import { PhotoSheet } from '../../media/PhotoSheet';
import { UploadBanner } from '../../media/UploadBanner';
import { StudentAvatar } from '../StudentAvatar';
import type { ProfileSectionProps } from './section';

const PHOTO_SIZE = 84;

function EditablePhoto({ student }: ProfileSectionProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const { uploads, enqueue } = useUploads('studentPhoto', student.id);
  const removePhoto = useRemoveStudentPhoto(student.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const queuedUri = uploads.find(({ errorCode }) => !errorCode)?.uri;

  async function confirmRemoval() {
    const title = t('media.removeQuestion');
    if (!(await confirm({ title, confirmLabel: t('media.remove'), isDestructive: true }))) return;
    setIsSheetOpen(false);
    removePhoto.mutate(undefined, { onError: toast.showError });
  }

  return (
    <>
      <Touchable aria-label={t('students.profile.photo')} onPress={() => setIsSheetOpen(true)}>
        {queuedUri ? (
          <Avatar name={student.full_name} image={{ uri: queuedUri }} size={PHOTO_SIZE} />
        ) : (
          <StudentAvatar student={student} size={PHOTO_SIZE} />
        )}
        <View className="absolute bottom-0 end-0 rounded-full bg-accent p-1.5">
          <Icon icon={Camera} tone="inverse" size={16} />
        </View>
      </Touchable>
      {isSheetOpen && (
        <PhotoSheet
          title={t('students.profile.photo')}
          kind="portrait"
          onPick={enqueue}
          onRemove={student.photo_key && !queuedUri ? confirmRemoval : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function PlannedChangeBanner({ student }: ProfileSectionProps) {
  const { t } = useTranslation();
  const { formatClass, formatDate } = useFormat();
  const today = useToday();
  // A teacher reads only their own classes' enrolments, so a move would look like a withdrawal.
  const canReadAll = useHasPermission('read_students');
  const last = student.enrolments.at(-1);
  if (!last || !canReadAll) return null;

  if (last.starts_on > today) {
    const values = { className: formatClass(last.school_class), date: formatDate(last.starts_on) };
    return <Banner icon={CalendarClock} message={t('students.profile.plannedMove', values)} />;
  }
  if (!last.ends_on) return null;
  const date = formatDate(addDays(last.ends_on, 1));
  return (
    <Banner
      tone="warning"
      icon={CalendarClock}
      message={t('students.profile.withdrawalDate', { date })}
    />
  );
}

export function HeaderSection({ student }: ProfileSectionProps) {
  const { t } = useTranslation();
  const { formatClass } = useFormat();
  const canManage = useHasPermission('manage_students');
  const { uploads, discard } = useUploads('studentPhoto', student.id);

  return (
    <>
      <Card variant="hero" className="flex-row items-center gap-4">
        {canManage ? (
          <EditablePhoto student={student} />
        ) : (
          <StudentAvatar student={student} size={PHOTO_SIZE} />
        )}
        <View className="flex-1 gap-2">
          <Text role="heading" variant="title">
            {student.full_name}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {student.school_class ? (
              <Chip tone="accent" label={formatClass(student.school_class)} />
            ) : (
              <Chip tone="warning" label={t('students.withdrawn')} />
            )}
            <Chip label={isolateLtr(student.student_no)} />
          </View>
        </View>
      </Card>
      {uploads.map((upload) => (
        <UploadBanner key={upload.key} upload={upload} onDiscard={discard} />
      ))}
      <PlannedChangeBanner student={student} />
    </>
  );
}
