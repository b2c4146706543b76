import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  Chip,
  EmptyState,
  IconButton,
  List,
  ListRow,
  Screen,
  SectionHeader,
  Text,
  useToast,
} from '../../components';
import type { ImportKind } from '../../hooks/imports';
import type { Schemas } from '../../services/api/types';
import { useAdapters } from '../../services/device/AdaptersContext';
import { isolateLtr, useFormat } from '../../utils';
import { CountSummary } from './CountSummary';
import { ImportSteps } from './ImportSteps';

function InvitationRow({ invitation }: { invitation: Schemas['ImportInvitation'] }) {
  const { full_name: name, email, code, is_mailed } = invitation;
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { clipboard } = useAdapters();
  const toast = useToast();
  const rowProps = { leading: <Avatar name={name} />, title: name };

  async function copyInvitation() {
    const expiry = formatDateTime(invitation.expires_at);
    await clipboard.copyText(t('imports.result.invitationText', { name, email, code, expiry }));
    toast.showSuccess(t('imports.result.copied'));
  }

  if (!code) {
    return is_mailed ? (
      <ListRow
        {...rowProps}
        trailing={<Chip tone="success" label={t('imports.result.mailed')} />}
      />
    ) : (
      <ListRow {...rowProps} subtitle={t('imports.result.codeWithheld')} />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={`${isolateLtr(email)}\n${t('imports.result.code', { code: isolateLtr(code) })}`}
      action={
        <IconButton
          icon={Copy}
          label={t('imports.result.copy', { name })}
          onPress={copyInvitation}
        />
      }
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
        renderItem={(invitation) => <InvitationRow invitation={invitation} />}
        header={header}
      />
    </Screen>
  );
}
