import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton, FilterChips, QueryList, Screen } from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useRecognitions } from '../../hooks/schoolLife';
import { RecognitionCard } from './RecognitionCard';

const FILTERS = ['all', 'students', 'staff'] as const;

export function RecognitionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasPermission('manage_activities');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useRecognitions(filter === 'all' ? undefined : filter);
  const openForm = () => navigation.navigate('RecognitionForm');

  return (
    <Screen
      title={t('recognition.title')}
      footer={canEdit && <AddButton label={t('recognition.add')} onPress={openForm} />}
    >
      <FilterChips
        options={FILTERS.map((value) => ({ value, label: t(`recognition.audiences.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryList
        query={query}
        variant="cards"
        getKey={(recognition) => recognition.id}
        renderItem={(recognition) => <RecognitionCard recognition={recognition} />}
        empty={{
          icon: Award,
          title: t('recognition.emptyTitle'),
          message: t(canEdit ? 'recognition.emptyEditorMessage' : 'recognition.emptyMessage'),
        }}
      />
    </Screen>
  );
}
