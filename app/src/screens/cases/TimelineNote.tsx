import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, Chip, IconButton, Text } from '../../components';
import { useMediaImage, useUploads } from '../../hooks/media';
import { useProfile } from '../../hooks/profile';
import type { Schemas } from '../../services/api/types';
import { isolateText, useFormat } from '../../utils';
import { formatCategory } from '../incidents/categories';
import { UploadBanner } from '../media/UploadBanner';
import { NotePhoto } from './NotePhoto';

interface NoteProps {
  note: Schemas['CaseNoteDetail'];
}

const KIND_STYLES = {
  opening: { icon: FolderOpen, tone: 'info' },
  follow_up: { icon: NotebookPen, tone: 'accent' },
  closing: { icon: FolderCheck, tone: 'success' },
  reopening: { icon: RotateCcw, tone: 'info' },
} as const;
const CONFIDENTIAL_STYLE = { icon: Lock, tone: 'warning' } as const;

function NoteAttachments({ note }: NoteProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const image = useMediaImage(note.photo_key);
  const { uploads, discard } = useUploads('caseNotePhoto', note.id);
  const { incident_id, incident_category, absence_threshold } = note;

  return (
    <>
      {image.source && <NotePhoto {...image} />}
      {uploads.map((upload) => (
        <UploadBanner key={upload.key} upload={upload} onDiscard={discard} />
      ))}
      {incident_id && incident_category && (
        <Button
          variant="secondary"
          size="small"
          icon={ShieldAlert}
          label={formatCategory(t, incident_category)}
          onPress={() => navigation.navigate('Incident', { incidentId: incident_id })}
        />
      )}
      {absence_threshold ? (
        <Chip
          tone="danger"
          icon={CalendarX}
          label={t('counsellorHome.alerts.dayCount', { count: absence_threshold })}
          className="self-start"
        />
      ) : null}
    </>
  );
}

export function TimelineNote({ note, isLast }: NoteProps & { isLast: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatList } = useFormat();
  const navigation = useNavigation();
  const isEditable = useProfile().id === note.author_id && note.kind !== 'reopening';
  const { is_confidential } = note;

  return (
    <View className="flex-row gap-2.5">
      <View className="items-center gap-1.5 pt-2.5">
        <Avatar {...(is_confidential ? CONFIDENTIAL_STYLE : KIND_STYLES[note.kind])} size={34} />
        {!isLast && <View className="w-0.5 flex-1 rounded-full bg-line" />}
      </View>
      <Card
        tone={is_confidential ? 'warning' : undefined}
        padding="compact"
        className="mb-2.5 flex-1 gap-2"
      >
        <View className="flex-row items-center">
          <View className="flex-1">
            <Text variant="label">
              {t(is_confidential ? 'cases.note.confidentialTitle' : `cases.kinds.${note.kind}`)}
            </Text>
            <Text variant="caption" tone="muted">
              {formatList([formatDate(note.date), note.author_name])}
            </Text>
          </View>
          {isEditable && (
            <IconButton
              variant="plain"
              tone="muted"
              icon={Pencil}
              label={t('cases.note.edit')}
              onPress={() => navigation.navigate('EditCaseNote', { note })}
            />
          )}
        </View>
        {note.text ? <Text>{isolateText(note.text)}</Text> : null}
        <NoteAttachments note={note} />
      </Card>
    </View>
  );
}
