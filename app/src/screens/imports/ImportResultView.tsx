import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  List,
  ListRow,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import type { ImportKind } from '../../hooks/imports';
import type { Schemas } from '../../services/api/types';
import { isolateLtr } from '../../utils';
import { IssuedCodeSheet } from '../staff/IssuedCodeSheet';
import { CountSummary } from './CountSummary';
import { ImportSteps } from './ImportSteps';

type Invitation = Schemas['ImportInvitation'];

function InvitationRow({ invitation, onPress }: { invitation: Invitation; onPress: () => void }) {
  const { full_name, email, code } = invitation;
  const { t } = useTranslation();
  const codeLine = code && t('imports.result.code', { code: isolateLtr(code) });
  return (
    <ListRow
      leading={<Avatar name={full_name} />}
      title={full_name}
      subtitle={[isolateLtr(email), codeLine].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}

interface ImportResultViewProps {
  kind: ImportKind;
  result: Schemas['ImportResult'];
}

export function ImportResultView({ kind, result }: ImportResultViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invitations } = result;
  const [openInvitation, setOpenInvitation] = useState<Invitation>();
  const noteCounts = [
    { key: 'imports.newClasses', total: result.new_class_count },
    { key: 'imports.newTeachers', total: result.new_teacher_count },
    { key: 'imports.result.withdrawn', total: result.withdrawn_count },
    { key: 'imports.skippedRows', total: result.skipped_row_count },
  ] as const;
  const notes = noteCounts.flatMap(({ key, total }) => (total > 0 ? [t(key, { total })] : []));
  // Closes this screen and the file screen under it.
  const closeImport = () => navigation.dispatch(StackActions.pop(2));

  const header = (
    <>
      <ImportSteps completedCount={3} />
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t(`imports.result.headings.${kind}`)}
        message={t('imports.result.message')}
      />
      <CountSummary kind={kind} counts={result.counts} notes={notes} />
      {result.new_teacher_count > 0 && <Banner message={t('imports.result.teachersNeedEmail')} />}
      {invitations.length > 0 && (
        <>
          <SectionHeader title={t('imports.result.invitations')} />
          <Text variant="caption" tone="muted">
            {t(`imports.result.${invitations[0]?.is_mailed ? 'mailedHint' : 'unmailedHint'}`)}
          </Text>
        </>
      )}
    </>
  );

  return (
    <Screen
      title={t('imports.title')}
      footer={<Button label={t('common.actions.done')} onPress={closeImport} />}
    >
      <List
        items={invitations}
        getKey={(invitation) => invitation.staff_id}
        renderItem={(invitation) => (
          <InvitationRow invitation={invitation} onPress={() => setOpenInvitation(invitation)} />
        )}
        header={header}
      />
      {openInvitation && (
        <IssuedCodeSheet
          issuedCode={openInvitation}
          fullName={openInvitation.full_name}
          email={openInvitation.email}
          onClose={() => setOpenInvitation(undefined)}
        />
      )}
    </Screen>
  );
}
