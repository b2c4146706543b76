import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, QueryView, Screen, ScrollBody, useIsOnline } from '../../components';
import { useNomination } from '../../hooks/nominations';
import { useHasPermission, useProfile } from '../../hooks/profile';
import { NominationDetails } from './NominationDetails';
import { WithdrawButton } from './WithdrawButton';

export function NominationScreen({ route }: StaticScreenProps<{ nominationId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const userId = useProfile().id;
  const isReviewer = useHasPermission('review_nominations');
  const query = useNomination(route.params.nominationId);
  const nomination = query.error?.isPermanent ? undefined : query.data;
  const isPending = nomination?.state === 'submitted';
  const canReview = isPending && isReviewer;
  const canEdit = isPending && nomination.teacher_id === userId;

  return (
    <Screen
      title={t('nominations.detailTitle')}
      actions={
        nomination?.student.school_class && (
          <IconButton
            icon={UserRound}
            label={t('nominations.openProfile')}
            onPress={() =>
              navigation.navigate('StudentProfile', { studentId: nomination.student.id })
            }
          />
        )
      }
      footer={
        (canReview || canEdit) && (
          <>
            {canReview && (
              <Button
                icon={ClipboardCheck}
                label={t('nominations.review')}
                disabled={!isOnline}
                onPress={() => navigation.navigate('NominationReview', { nomination })}
              />
            )}
            {canEdit && (
              <Button
                variant="secondary"
                icon={Pencil}
                label={t('nominations.edit')}
                disabled={!isOnline}
                onPress={() => navigation.navigate('NominationForm', { nomination })}
              />
            )}
          </>
        )
      }
    >
      <QueryView query={query}>
        {(data) => (
          <ScrollBody onRefresh={query.refetch}>
            <NominationDetails nomination={data} />
            {canEdit && <WithdrawButton nominationId={data.id} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
