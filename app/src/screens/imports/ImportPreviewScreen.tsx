import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Database from 'lucide-react-native/icons/database';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  QueryView,
  Screen,
  useConfirm,
  useDiscardGuard,
  useHaptics,
  useIsOnline,
} from '../../components';
import {
  useCommitImport,
  useImportPreview,
  type ImportOptions,
  type ImportPreview,
} from '../../hooks/imports';
import { isolateText } from '../../utils';
import { countFileRows, translateImportError } from './importLabels';
import { ImportResultView } from './ImportResultView';
import { ImportSteps } from './ImportSteps';
import { PreviewBody } from './PreviewBody';

export function ImportPreviewScreen({
  route,
}: StaticScreenProps<{ uploadId: string; fileName: string }>) {
  const { uploadId, fileName } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const haptics = useHaptics();
  const isOnline = useIsOnline();
  const [options, setOptions] = useState<ImportOptions>({});
  const query = useImportPreview(uploadId, options);
  const commit = useCommitImport(uploadId);
  const preview = query.data;
  useDiscardGuard(Object.keys(options).length > 0 && !commit.isSuccess);

  if (commit.isSuccess && preview) {
    return <ImportResultView kind={preview.kind} result={commit.data} />;
  }

  async function commitImport({ counts }: ImportPreview) {
    const isConfirmed =
      !options.withdraw_missing ||
      (await confirm({
        title: t('imports.preview.withdrawTitle', { total: counts.missing }),
        message: t('imports.preview.withdrawMessage'),
        confirmLabel: t('imports.preview.withdrawConfirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    commit.mutate(options, { onSuccess: () => haptics.success(), onError: () => haptics.error() });
  }

  const footer = preview && (
    <>
      {commit.isError && (
        <Banner
          tone="danger"
          title={t('imports.preview.commitFailed')}
          message={translateImportError(commit.error)}
        />
      )}
      <Button
        label={t(preview.has_changes ? 'imports.preview.commit' : 'imports.preview.nothingToSave')}
        icon={Check}
        isLoading={commit.isPending || query.isPlaceholderData}
        disabled={
          !isOnline || !preview.has_changes || preview.classes.some((match) => !match.school_class)
        }
        onPress={() => commitImport(preview)}
      />
    </>
  );

  return (
    <Screen title={t('imports.preview.title')} subtitle={isolateText(fileName)} footer={footer}>
      <ImportSteps completedCount={commit.isPending ? 2 : 1} />
      {commit.isPending && preview ? (
        <EmptyState
          icon={Database}
          title={t('imports.preview.saving', { total: countFileRows(preview.counts) })}
          message={t('imports.preview.savingHint')}
        />
      ) : (
        <QueryView query={query}>
          {(data) => (
            <PreviewBody
              preview={data}
              options={options}
              onChangeOptions={(changes) => setOptions({ ...options, ...changes })}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
