import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import type { Schemas } from '../../services/api/types';

/** Returns an `onSaved` handler that says when today's started lessons were left as they were. */
export function useCloseAfterChange() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();

  return ({ is_deferred }: Schemas['TimetableChange']) => {
    if (is_deferred) toast.showInfo(t('timetableEditor.deferred'));
    navigation.goBack();
  };
}
