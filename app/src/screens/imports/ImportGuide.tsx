import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  Chip,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
  useIsOnline,
  useToast,
  useIsCompact,
} from '../../components';
import { fetchImportTemplate, type ImportKind } from '../../hooks/imports';
import { useShareDownload } from '../../hooks/printing';
import { useLanguage } from '../../i18n';
import { KIND_ICONS } from './importLabels';

const KIND_COLUMNS = {
  students: ['student_no', 'full_name', 'grade', 'section', 'guardian_phone'],
  staff: ['full_name', 'email', 'role'],
  timetable: ['day', 'period', 'class_name', 'subject', 'teacher_name', 'room'],
} as const;

/** Says what an import of `kind` reads and which files it accepts. */
export function ImportGuide({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const toast = useToast();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const download = useShareDownload();

  function shareTemplate() {
    const name = t('imports.guide.templateFileName', { kind: t(`imports.kinds.${kind}`) });
    const fetchBytes = () => fetchImportTemplate(kind, language);
    download.mutate({ name, extension: 'xlsx', fetchBytes }, { onError: toast.showError });
  }

  return (
    <>
      <Card variant="hero" className="gap-3">
        <View className="flex-row items-center gap-3">
          <Avatar icon={KIND_ICONS[kind]} size={52} />
          <Text variant="heading" weight="bold" className="flex-1">
            {t(`imports.guide.${kind}.title`)}
          </Text>
        </View>
        <Text tone="muted">{t(`imports.guide.${kind}.message`)}</Text>
        <View className="flex-row flex-wrap gap-2">
          {KIND_COLUMNS[kind].map((column) => (
            <Chip key={column} label={t(`imports.columns.${column}`)} />
          ))}
        </View>
      </Card>
      <SectionHeader title={t('imports.guide.sources')} />
      <ListCard>
        <ListRow
          leading={<Avatar icon={FileSpreadsheet} tone="success" />}
          title={t(`imports.guide.${kind}.source`)}
          subtitle={t(`imports.guide.${kind}.sourceHint`)}
        />
        <ListRow
          leading={!isCompact && <Avatar icon={Download} tone="info" />}
          title={t('imports.guide.template')}
          subtitle={t('imports.guide.templateHint')}
          action={
            <Button
              label={t('imports.guide.download')}
              variant="secondary"
              size="small"
              isLoading={download.isPending}
              disabled={!isOnline}
              onPress={shareTemplate}
            />
          }
        />
      </ListCard>
    </>
  );
}
