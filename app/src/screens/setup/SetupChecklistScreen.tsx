import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useSetupProgress } from '../../hooks/setup';
import { SetupChecklist } from './SetupChecklist';
import { useNextStepAction } from './useNextStepAction';

export function SetupChecklistScreen() {
  const { t } = useTranslation();
  const nextStepAction = useNextStepAction(useSetupProgress().data);

  return (
    <Screen
      title={t('setup.title')}
      subtitle={useProfile().school.name}
      footer={nextStepAction && <Button {...nextStepAction} />}
    >
      <SetupChecklist />
    </Screen>
  );
}
