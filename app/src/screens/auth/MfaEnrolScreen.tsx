import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  QueryView,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  Text,
} from '../../components';
import { useMfaEnrolment } from '../../hooks/auth';
import { AuthenticatorSetupCard } from './AuthenticatorSetupCard';
import { MfaCodeField } from './MfaCodeField';
import { useMfaCodeForm } from './useMfaCodeForm';

export function MfaEnrolScreen({ route }: StaticScreenProps<{ mfaToken: string }>) {
  const { mfaToken } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enrolmentQuery = useMfaEnrolment(mfaToken);
  const codeForm = useMfaCodeForm('totp', mfaToken, (params) =>
    navigation.reset({ index: 0, routes: [{ name: 'RecoveryCodes', params }] }),
  );

  return (
    <Screen
      title={t('auth.enrol.title')}
      subtitle={t('auth.enrol.subtitle')}
      footer={
        enrolmentQuery.data && (
          <Button
            label={t('auth.enrol.activate')}
            onPress={codeForm.submitCode}
            isLoading={codeForm.isPending}
          />
        )
      }
    >
      <QueryView query={enrolmentQuery} skeleton={<Skeleton height={380} />}>
        {(enrolment) => (
          <ScrollBody>
            <SectionHeader title={t('auth.enrol.addStep')} />
            <Text variant="caption" tone="muted">
              {t('auth.enrol.addInstruction')}
            </Text>
            <AuthenticatorSetupCard enrolment={enrolment} />
            <SectionHeader title={t('auth.enrol.codeStep')} />
            <MfaCodeField codeForm={codeForm} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
