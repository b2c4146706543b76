import { useNavigation } from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { useIsOnline, type Action } from '../../components';
import type { CaseSource } from '../../hooks/counselling';
import type { Student } from '../../hooks/students';

/** Answers a referral or alert with a new case, or with a note if the student has an open one. */
export function useCaseAction(
  { student, open_case_id }: { student: Student; open_case_id: string | null },
  { topic, source }: { topic: string; source: CaseSource },
): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabled = !useIsOnline();

  return open_case_id
    ? {
        label: t('cases.addToCase'),
        icon: NotebookPen,
        disabled,
        onPress: () => navigation.navigate('AddCaseNote', { caseId: open_case_id, source }),
      }
    : {
        label: t('cases.open'),
        icon: FolderPlus,
        disabled,
        onPress: () => navigation.navigate('OpenCase', { student, topic, source }),
      };
}
