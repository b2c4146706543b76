import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../components';
import type { CourseSelection } from './useCourseSelection';

/** The action that adds to the selected course and term, if the user teaches that course. */
export function useAddAction({ course, term }: CourseSelection, { isHomework = false } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (!course?.can_edit) return undefined;
  return {
    icon: Plus,
    label: t(isHomework ? 'homework.add' : 'grades.add'),
    disabled: !isOnline,
    onPress: () =>
      navigation.navigate('AssessmentForm', { course, isHomework, date: term?.starts_on }),
  };
}
