import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateStepper,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
  Skeleton,
  useDiscardGuard,
  useIsOnline,
} from '../../components';
import { useCoverPlan } from '../../hooks/covers';
import { useHasPermission } from '../../hooks/profile';
import { useToday } from '../../utils';
import { CandidateSheet } from './CandidateSheet';
import { listChanges, useCoverChoices } from './choices';
import { ConfirmCoversButton } from './ConfirmCoversButton';
import { CoverListPrintButton } from './CoverListPrintButton';
import { CoverPlanView } from './CoverPlanView';

const skeleton = (
  <>
    <Skeleton height={44} width="70%" radius={22} />
    <Skeleton height={20} width="35%" />
    {[0, 1, 2, 3].map((index) => (
      <Skeleton key={index} height={100} />
    ))}
  </>
);

export function CoverDistributionScreen({
  route,
}: StaticScreenProps<{ date?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canManage = useHasPermission('manage_covers');
  const today = useToday();
  // The date is a route param, so that the dashboard can return the tab to today.
  const date = route.params?.date ?? today;
  const { choices, hasAnyChoice, setChoice, clearChoices } = useCoverChoices(date);
  const query = useCoverPlan(date, choices);
  const [editedCoverId, setEditedCoverId] = useState<string>();
  const plan = query.data;
  const editedCover = plan?.covers.find(({ id }) => id === editedCoverId);
  useDiscardGuard(hasAnyChoice);

  const addAbsence = () =>
    navigation.navigate('AbsenceForm', { date, periodCount: plan?.period_count ?? 0 });

  function renderFooter() {
    if (!plan || !canManage) return null;
    if (listChanges(plan.covers).length > 0) {
      return (
        <ConfirmCoversButton
          plan={plan}
          isOutdated={query.isPlaceholderData}
          onStored={clearChoices}
        />
      );
    }
    if (plan.absences.length > 0) return null;
    return (
      <Button
        icon={UserMinus}
        label={t('covers.absence.add')}
        disabled={!isOnline}
        onPress={addAbsence}
      />
    );
  }

  return (
    <Screen
      title={t('covers.distribution.title')}
      footer={renderFooter()}
      actions={
        <>
          <IconButton
            icon={Scale}
            label={t('covers.fairness.title')}
            onPress={() => navigation.navigate('CoverFairness', { date })}
          />
          {plan && plan.covers.length > 0 && <CoverListPrintButton plan={plan} />}
        </>
      }
    >
      <DateStepper
        value={date}
        onChange={(value) => navigation.setParams({ date: value === today ? undefined : value })}
      />
      <QueryView query={query} skeleton={skeleton}>
        {(loadedPlan) => (
          <ScrollBody onRefresh={query.refetch}>
            <CoverPlanView
              plan={loadedPlan}
              {...(canManage && { onAddAbsence: addAbsence, onChangeCover: setEditedCoverId })}
            />
          </ScrollBody>
        )}
      </QueryView>
      {editedCover && (
        <CandidateSheet
          cover={editedCover}
          choices={choices}
          onClose={() => setEditedCoverId(undefined)}
          onChoose={(choice) => {
            setChoice(editedCover.id, choice);
            setEditedCoverId(undefined);
          }}
        />
      )}
    </Screen>
  );
}
