import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { Button, QueryList, Screen } from '../../components';
import { useExams } from '../../hooks/exams';
import { useHasPermission } from '../../hooks/profile';
import { ExamCard } from './ExamCard';

export function ExamsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreate = useHasPermission('teach');
  const addButton = canCreate && (
    <Button icon={Plus} label={t('exams.add')} onPress={() => navigation.navigate('NewExam')} />
  );

  return (
    <Screen title={t('exams.title')} footer={addButton}>
      <QueryList
        query={useExams()}
        variant="cards"
        getKey={(exam) => exam.id}
        renderItem={(exam) => <ExamCard exam={exam} />}
        empty={{
          icon: ScanLine,
          title: t('exams.emptyTitle'),
          message: t(canCreate ? 'exams.emptyMessage' : 'exams.emptyReaderMessage'),
        }}
      />
    </Screen>
  );
}
