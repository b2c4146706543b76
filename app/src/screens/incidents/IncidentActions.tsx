import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Forward from 'lucide-react-native/icons/forward';
import { useTranslation } from 'react-i18next';

import { Button, useIsOnline, useToast } from '../../components';
import { useReferIncident, type Incident } from '../../hooks/incidents';
import { useCaseAction } from '../cases/useCaseAction';
import { formatCategory } from './categories';

export function ReferButton({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const toast = useToast();
  const referIncident = useReferIncident(incident.id);

  return (
    <Button
      variant="secondary"
      icon={Forward}
      label={t('incidents.refer')}
      disabled={!useIsOnline()}
      isLoading={referIncident.isPending}
      onPress={() =>
        void referIncident
          .mutateAsync()
          .then(() => toast.showSuccess(t('incidents.referred')), toast.showError)
      }
    />
  );
}

export function HandlingButtons({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caseAction = useCaseAction(incident, {
    topic: formatCategory(t, incident.category),
    source: { incident_id: incident.id },
  });

  return (
    <>
      <Button {...caseAction} />
      <Button
        variant="secondary"
        icon={CircleCheck}
        label={t('incidents.handle.action')}
        disabled={!useIsOnline()}
        onPress={() => navigation.navigate('HandleIncident', { incident })}
      />
    </>
  );
}
