import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components';
import { useProfile } from '../../hooks/profile';
import type { SetupProgress } from '../../hooks/setup';
import { listPendingSteps } from './steps';

/** Opens the first pending step that the user may complete, if there is one. */
export function useNextStepAction(progress?: SetupProgress): Action | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useProfile();
  const step =
    progress &&
    listPendingSteps(progress).find(({ permission }) => permissions.includes(permission));

  return (
    step && {
      icon: step.icon,
      label: t('setup.continue', { step: t(`setup.steps.${step.name}.title`) }),
      onPress: () => navigation.navigate(step.route),
    }
  );
}
