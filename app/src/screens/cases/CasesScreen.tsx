import { useNavigation } from '@react-navigation/native';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryList, Screen, SegmentedControl, useIsOnline } from '../../components';
import { useCases } from '../../hooks/counselling';
import { CaseCard } from './CaseCard';

const STATUSES = ['open', 'due', 'closed'] as const;

export function CasesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  const query = useCases({ status });
  const openAction = {
    icon: FolderPlus,
    label: t('cases.open'),
    disabled: !useIsOnline(),
    onPress: () => navigation.navigate('OpenCase'),
  };

  return (
    <Screen title={t('cases.title')} footer={<Button {...openAction} />}>
      <SegmentedControl
        options={STATUSES.map((value) => ({ value, label: t(`cases.views.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <QueryList
        query={query}
        variant="cards"
        getKey={({ id }) => id}
        renderItem={(counsellingCase) => <CaseCard counsellingCase={counsellingCase} />}
        empty={{
          icon: FolderHeart,
          title: t(`cases.emptyTitles.${status}`),
          message: t('cases.emptyMessage'),
        }}
      />
    </Screen>
  );
}
