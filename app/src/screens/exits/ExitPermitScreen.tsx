import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, QueryView, Screen, ScrollBody, Skeleton } from '../../components';
import { usePermit } from '../../hooks/exits';
import { useHasPermission } from '../../hooks/profile';
import { getDateInZone, useNow, useSchoolClock } from '../../utils';
import { PrintButton } from '../print/PrintButton';
import { DecisionButtons } from './DecisionButtons';
import { PermitDetails } from './PermitDetails';
import { getPermitSection, getPermitStatus } from './permitStatus';
import { RevokeButton } from './RevokeButton';
import { buildSlipDocument } from './slipDocument';

const SKELETON_HEIGHTS = [340, 180];

export function ExitPermitScreen({ route }: StaticScreenProps<{ permitId: string }>) {
  const { t } = useTranslation();
  const { timeZone } = useSchoolClock();
  const now = useNow();
  const canIssue = useHasPermission('manage_student_affairs');
  const canApprove = useHasPermission('approve_exits');
  const query = usePermit(route.params.permitId);
  const permit = query.error?.isPermanent ? undefined : query.data;
  const section = permit && getPermitSection(getPermitStatus(permit, now));
  const token = (section === 'issued' && permit?.token) || null;
  const isPending = section === 'requested' && !canApprove;

  function renderFooter() {
    if (permit && section === 'requested' && canApprove) return <DecisionButtons permit={permit} />;
    if (!permit || !token) return undefined;
    const date = getDateInZone(permit.valid_from, timeZone);
    return (
      <PrintButton
        variant="primary"
        label={t('exits.printSlip')}
        title={t('exits.permitTitle')}
        buildDocument={(context) => buildSlipDocument(context, { ...permit, token, date })}
      />
    );
  }

  return (
    <Screen title={t('exits.permitTitle')} footer={renderFooter()}>
      <QueryView
        query={query}
        skeleton={SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} />
        ))}
      >
        {(loadedPermit) => (
          <ScrollBody onRefresh={query.refetch}>
            {isPending && <Banner tone="warning" message={t('exits.pendingMessage')} />}
            {section === 'issued' && !canIssue && (
              <Banner tone="success" message={t('exits.approvedMessage')} />
            )}
            <PermitDetails permit={loadedPermit} token={token} />
            {(isPending || (section === 'issued' && canIssue)) && (
              <RevokeButton permit={loadedPermit} />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
