import { useFocusEffect, useNavigation } from '@react-navigation/native';
import School from 'lucide-react-native/icons/school';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Card,
  ListCard,
  ListRow,
  ListSkeleton,
  ProgressBar,
  QueryView,
  ScrollBody,
  Skeleton,
  Text,
} from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useSetupProgress, type SetupProgress } from '../../hooks/setup';
import { radii } from '../../theme';
import { OutsideTermBanner } from './OutsideTermBanner';
import { SetupStepRow } from './SetupStepRow';
import { listPendingSteps, SETUP_STEPS } from './steps';

const skeleton = (
  <>
    <Skeleton height={132} radius={radii.hero} />
    <ListSkeleton rowCount={SETUP_STEPS.length} />
  </>
);

function ProgressCard({ progress }: { progress: SetupProgress }) {
  const { t } = useTranslation();
  const total = SETUP_STEPS.length;
  const doneCount = total - listPendingSteps(progress).length;
  const state = doneCount === total ? 'complete' : 'progress';

  return (
    <Card variant="hero" className="gap-3">
      <View className="flex-row items-center gap-4">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" weight="bold">
            {t(`setup.${state}Title`)}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`setup.${state}Message`)}
          </Text>
        </View>
        <View>
          <Text variant="metric" tone="accent" align="center">
            {doneCount}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {t('common.ofTotal', { total })}
          </Text>
        </View>
      </View>
      <ProgressBar label={t('setup.title')} progress={doneCount / total} />
    </Card>
  );
}

export function SetupChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageSchool = useHasPermission('manage_school');
  const query = useSetupProgress();
  const { refetch } = query;

  // The student, staff and import screens change the counts without announcing this topic.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(progress) => (
        <ScrollBody onRefresh={refetch}>
          <ProgressCard progress={progress} />
          {progress.term_count > 0 && !progress.is_today_in_term && <OutsideTermBanner />}
          <ListCard>
            {SETUP_STEPS.map((step) => (
              <SetupStepRow key={step.name} step={step} progress={progress} />
            ))}
          </ListCard>
          {canManageSchool && (
            <ListCard>
              <ListRow
                leading={<Avatar icon={School} tone="info" />}
                title={t('setup.settings.title')}
                subtitle={t('setup.settings.summary')}
                onPress={() => navigation.navigate('SchoolSettings')}
              />
            </ListCard>
          )}
        </ScrollBody>
      )}
    </QueryView>
  );
}
