import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  ProgressBar,
  Screen,
  ScrollBody,
  SegmentedControl,
  Text,
  useIsOnline,
  useToast,
} from '../../components';
import {
  MAX_FILE_MEGABYTES,
  usePermittedImportKinds,
  useUploadImportFile,
  type ImportKind,
} from '../../hooks/imports';
import { useAdapters } from '../../services/device/AdaptersContext';
import { isolateText, useFormat } from '../../utils';
import { ImportGuide } from './ImportGuide';
import { translateImportError } from './importLabels';
import { ImportSteps } from './ImportSteps';

function UploadProgress({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const percent = formatPercent(Math.round(progress * 100));
  const label = progress < 1 ? t('imports.file.sending', { percent }) : t('imports.file.reading');
  return (
    <>
      <Text variant="caption" tone="muted" align="center">
        {label}
      </Text>
      <ProgressBar progress={progress} label={label} />
    </>
  );
}

export function ImportScreen({ route }: StaticScreenProps<{ kind?: ImportKind } | undefined>) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { filePicker } = useAdapters();
  const permittedKinds = usePermittedImportKinds();
  const [kind, setKind] = useState(route.params?.kind ?? permittedKinds[0]);
  const upload = useUploadImportFile();

  if (!kind || !permittedKinds.includes(kind)) {
    return (
      <Screen title={t('imports.title')}>
        <EmptyState
          icon={Lock}
          tone="warning"
          title={t('common.states.forbiddenTitle')}
          message={t('common.states.forbiddenMessage')}
        />
      </Screen>
    );
  }

  const chooseFile = async () => {
    const file = await filePicker.pickFile().catch(toast.showError);
    if (!file) return;
    const openPreview = ({ id }: { id: string }) =>
      navigation.navigate('ImportPreview', { uploadId: id, fileName: file.name });
    upload.mutate({ kind, file }, { onSuccess: openPreview });
  };

  function selectKind(selectedKind: ImportKind) {
    upload.reset();
    setKind(selectedKind);
  }

  const footer = (
    <>
      {upload.isPending && <UploadProgress progress={upload.progress} />}
      {upload.isError && (
        <Banner
          tone="danger"
          title={t('imports.file.refused', { name: isolateText(upload.variables.file.name) })}
          message={translateImportError(upload.error)}
        />
      )}
      <Button
        label={t(upload.isError ? 'imports.file.chooseAnother' : 'imports.file.choose')}
        icon={FolderOpen}
        isLoading={upload.isPending}
        disabled={!isOnline}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <Screen title={t('imports.title')} footer={footer}>
      <ScrollBody>
        <ImportSteps completedCount={0} />
        {!isOnline && <Banner tone="warning" icon={CloudOff} message={t('imports.file.offline')} />}
        {permittedKinds.length > 1 && (
          <SegmentedControl
            label={t('imports.file.kind')}
            options={permittedKinds.map((value) => ({ value, label: t(`imports.kinds.${value}`) }))}
            value={kind}
            onChange={selectKind}
            disabled={upload.isPending}
          />
        )}
        <ImportGuide kind={kind} />
        <Text variant="caption" tone="muted" align="center">
          {t('imports.file.limits', { megabytes: MAX_FILE_MEGABYTES })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
