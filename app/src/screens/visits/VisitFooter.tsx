import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Chip,
  ProgressBar,
  Text,
  useConfirm,
  useIsOnline,
  useToast,
} from '../../components';
import type { useVisitAutosave } from '../../hooks/visitDrafts';
import { useCompleteVisit, type Visit } from '../../hooks/visits';
import { useToday } from '../../utils';
import { countRatedItems } from './rubric';

interface VisitFooterProps {
  /** Includes the unsent edits. */
  visit: Visit;
  autosave: ReturnType<typeof useVisitAutosave>;
}

const SAVE_STATUSES = {
  saved: { icon: CloudCheck, tone: 'success' },
  saving: { icon: CloudUpload, tone: undefined },
  unsent: { icon: CloudOff, tone: 'warning' },
} as const;

export function VisitFooter({ visit, autosave: { draft, error, saveDraft } }: VisitFooterProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const isFuture = visit.date > useToday();
  const completeVisit = useCompleteVisit(visit.id, saveDraft);
  const items = visit.rubric.flatMap((section) => section.items);
  const ratedCount = countRatedItems(items, visit.ratings);
  const progressLabel = t('visits.editor.progress', { value: ratedCount, total: items.length });
  const draftStatus = isOnline && !error ? 'saving' : 'unsent';
  const status = draft ? draftStatus : 'saved';

  async function confirmCompletion() {
    if (isFuture) return toast.showInfo(t('visits.errors.visit_in_future'));
    if (ratedCount < items.length) return toast.showInfo(t('visits.errors.visit_incomplete'));
    const isConfirmed = await confirm({
      title: t('visits.editor.completeTitle'),
      message: t('visits.editor.completeMessage'),
    });
    if (!isConfirmed) return;
    // The success unmounts this component, and `mutate` would then skip its callbacks.
    await completeVisit
      .mutateAsync()
      .then(() => toast.showSuccess(t('visits.editor.completed')), toast.showError);
  }

  return (
    <>
      {draft && error && isOnline && (
        <Banner
          tone="danger"
          message={t('visits.editor.saveFailed')}
          action={{
            label: t('common.actions.retry'),
            onPress: () => void saveDraft().catch(toast.showError),
          }}
        />
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="caption" tone="muted">
            {progressLabel}
          </Text>
          <ProgressBar progress={ratedCount / items.length} label={progressLabel} />
        </View>
        <Chip {...SAVE_STATUSES[status]} label={t(`visits.editor.saveStatuses.${status}`)} />
      </View>
      <Button
        icon={CircleCheck}
        label={t('visits.editor.complete')}
        isLoading={completeVisit.isPending}
        disabled={!isOnline}
        onPress={confirmCompletion}
      />
    </>
  );
}
