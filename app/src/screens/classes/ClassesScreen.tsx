import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListRow, QueryList, Screen, useIsOnline } from '../../components';
import { useClasses } from '../../hooks/classes';
import { useFormat } from '../../utils';

export function ClassesScreen() {
  const { t } = useTranslation();
  const { formatClass, formatGrade, formatSection, formatList } = useFormat();
  const navigation = useNavigation();
  const query = useClasses();
  const classes = query.data ?? [];
  const studentCount = classes.reduce((total, item) => total + item.student_count, 0);
  const totals = formatList([
    t('classes.count', { count: classes.length }),
    t('common.counts.students', { count: studentCount }),
  ]);

  return (
    <Screen
      title={t('classes.title')}
      subtitle={classes.length > 0 ? totals : undefined}
      footer={
        <Button
          icon={Plus}
          label={t('classes.add')}
          disabled={!useIsOnline()}
          onPress={() => navigation.navigate('AddClasses')}
        />
      }
    >
      <QueryList
        query={query}
        getKey={(schoolClass) => schoolClass.id}
        getSectionTitle={({ grade }) => formatGrade(grade)}
        renderItem={(schoolClass) => (
          <ListRow
            leading={<Avatar text={formatSection(schoolClass.section).slice(0, 2)} />}
            title={formatClass(schoolClass)}
            subtitle={t('common.counts.students', { count: schoolClass.student_count })}
            onPress={() => navigation.navigate('ClassForm', { schoolClass })}
          />
        )}
        empty={{
          icon: LayoutGrid,
          title: t('classes.emptyTitle'),
          message: t('classes.emptyMessage'),
        }}
      />
    </Screen>
  );
}
