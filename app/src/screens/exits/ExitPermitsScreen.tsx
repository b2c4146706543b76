import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  QueryList,
  Screen,
  SegmentedControl,
  useIsOnline,
} from '../../components';
import { usePermits, type Permit } from '../../hooks/exits';
import { useHasPermission } from '../../hooks/profile';
import { getDateInZone, useFormat, useSchoolClock } from '../../utils';
import { PermitCard } from './PermitCard';
import { getPermitSection } from './permitStatus';

const VIEWS = ['current', 'past'] as const;

export function ExitPermitsScreen() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { timeZone } = useSchoolClock();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canScan = useHasPermission('scan_gate');
  const mode = useHasPermission('manage_student_affairs') ? 'issue' : 'request';
  const [view, setView] = useState<(typeof VIEWS)[number]>('current');
  const query = usePermits(view === 'past');

  const getSectionTitle = (permit: Permit) =>
    view === 'past'
      ? formatRelativeDate(getDateInZone(permit.valid_from, timeZone))
      : t(`exits.sections.${getPermitSection(permit.state)}`);

  return (
    <Screen
      title={t('exits.title')}
      actions={
        canScan && (
          <IconButton
            icon={ScanQrCode}
            label={t('gate.title')}
            onPress={() => navigation.navigate('GateScan')}
          />
        )
      }
      footer={
        <Button
          icon={Plus}
          label={t(`exits.${mode}.title`)}
          disabled={!isOnline}
          onPress={() => navigation.navigate('ExitPermitForm')}
        />
      }
    >
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`exits.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <QueryList
        query={query}
        variant="cards"
        getKey={(permit) => permit.id}
        getSectionTitle={getSectionTitle}
        empty={{
          icon: Ticket,
          title: t(`exits.emptyTitles.${view}`),
          message: t(`exits.${mode}.explanation`),
        }}
        renderItem={(permit) => <PermitCard permit={permit} />}
      />
    </Screen>
  );
}
