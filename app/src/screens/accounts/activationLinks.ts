import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useActivationStore } from '../../store/activation';

/** Opens the activation screen for a link that launched the app or arrived since. */
export function useOpenActivationLink(): void {
  const navigation = useNavigation();
  const activation = useActivationStore((state) => state.activation);

  useEffect(() => {
    if (!activation) return undefined;
    // On a cold start the navigator accepts actions only after its own effects have run.
    const timer = setTimeout(() => {
      navigation.dispatch(StackActions.push('ActivateAccount', activation));
      useActivationStore.setState({ activation: null });
    });
    return () => clearTimeout(timer);
  }, [activation, navigation]);
}

/** Tells a signed-in user why a link does not open. It opens once they have signed out. */
export function ActivationLinkTask(): null {
  const { t } = useTranslation();
  const toast = useToast();
  const activation = useActivationStore((state) => state.activation);

  useEffect(() => {
    if (activation) toast.showInfo(t('accounts.activate.signOutFirst'));
  }, [activation, t, toast]);
  return null;
}
