import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ListCard,
  ListRow,
  SectionHeader,
  useConfirm,
  useIsOnline,
  useToast,
} from '../../components';
import { useAccountAction, type AccountAction } from '../../hooks/staff';
import { i18n } from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { isolateText } from '../../utils';
import { IssuedCodeSheet } from './IssuedCodeSheet';

type Account = Schemas['StaffAccount'];

const APPEARANCES = {
  invite: { icon: Send, tone: 'accent' },
  resetPassword: { icon: KeyRound, tone: 'warning' },
  resetMfa: { icon: ShieldOff, tone: 'warning' },
  disable: { icon: UserX, tone: 'danger' },
  enable: { icon: UserCheck, tone: 'success' },
} as const;

function listActions({ status, mfa_enrolled }: Account): AccountAction[] {
  if (status === 'disabled') return ['enable'];
  if (status === 'no_login') return ['disable'];
  const codeAction = status === 'pending' ? 'invite' : 'resetPassword';
  return mfa_enrolled ? [codeAction, 'resetMfa', 'disable'] : [codeAction, 'disable'];
}

function describeConsequence(action: AccountAction, account: Account): string {
  const workload = { lessons: account.lessons.length, covers: account.upcoming_covers.length };
  const sentences: string[] = [i18n.t(`staff.actions.${action}.message`)];
  if (action === 'disable' && workload.lessons + workload.covers > 0) {
    sentences.push(i18n.t('staff.actions.workload', workload));
  }
  if (action === 'resetPassword' && account.has_been_counsellor && !account.has_mail_relay) {
    sentences.push(i18n.t('staff.actions.operatorOnly'));
  }
  return sentences.join(' ');
}

interface AccountActionsProps {
  account: Account;
  /** Receives the covers that the account held until then. */
  onDisabled: (covers: Schemas['StaffCover'][]) => void;
}

export function AccountActions({ account, onDisabled }: AccountActionsProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useAccountAction(account.id);
  const [issuedCode, setIssuedCode] = useState<Schemas['IssuedCode'] | null>(null);

  async function runAction(action: AccountAction) {
    const isConfirmed = await confirm({
      title: t(`staff.actions.${action}.question`, { name: isolateText(account.full_name) }),
      message: describeConsequence(action, account),
      isDestructive: action !== 'invite' && action !== 'enable',
    });
    if (!isConfirmed) return;
    mutate(action, {
      onError: toast.showError,
      onSuccess(code) {
        if (code) return setIssuedCode(code);
        toast.showSuccess(t('staff.actions.done'));
        if (action === 'disable') onDisabled(account.upcoming_covers);
      },
    });
  }

  return (
    <>
      <SectionHeader title={t('staff.detail.account')} />
      <ListCard>
        {listActions(account).map((action) => (
          <ListRow
            key={action}
            leading={<Avatar {...APPEARANCES[action]} />}
            title={t(`staff.actions.${action}.title`)}
            subtitle={t(`staff.actions.${action}.hint`)}
            disabled={!isOnline || isPending}
            onPress={() => runAction(action)}
          />
        ))}
      </ListCard>
      {issuedCode && (
        <IssuedCodeSheet
          issuedCode={issuedCode}
          fullName={account.full_name}
          email={account.email ?? ''}
          onClose={() => setIssuedCode(null)}
        />
      )}
    </>
  );
}
