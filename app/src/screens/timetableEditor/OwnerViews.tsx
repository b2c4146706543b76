import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import type { TimetableWeek } from '../../hooks/timetableEditor';
import { useFormat } from '../../utils';
import { OwnerPicker } from '../timetable/OwnerPicker';
import { EditorGrid } from './EditorGrid';
import { useWeekLabels } from './useWeekLabels';
import { countPeriods, listTeacherLessons } from './week';

export function ClassView({ week }: { week: TimetableWeek }) {
  const { t } = useTranslation();
  const { formatClass } = useFormat();
  const [chosenId, setChosenId] = useState<string>();
  const classId = (week.classes.find(({ id }) => id === chosenId) ?? week.classes[0])?.id ?? '';
  const listLessons = (id: string) => week.lessons.filter(({ class_id }) => class_id === id);
  const options = week.classes.map((schoolClass) => ({
    value: schoolClass.id,
    label: formatClass(schoolClass),
    description: t('timetableEditor.filledSlots', {
      value: countPeriods(listLessons(schoolClass.id)),
      total: week.periods.length,
    }),
  }));

  return (
    <>
      <OwnerPicker
        label={t('common.labels.class')}
        options={options}
        value={classId}
        onChange={setChosenId}
      />
      <EditorGrid week={week} lessons={listLessons(classId)} owner={{ classId }} />
    </>
  );
}

export function TeacherView({ week }: { week: TimetableWeek }) {
  const { t } = useTranslation();
  const { describeTeacher } = useWeekLabels(week);
  const navigation = useNavigation();
  const [chosenId, setChosenId] = useState<string>();
  const teacherId = (week.teachers.find(({ id }) => id === chosenId) ?? week.teachers[0])?.id ?? '';
  const lessons = listTeacherLessons(week, teacherId);

  return (
    <>
      <OwnerPicker
        label={t('common.labels.teacher')}
        options={week.teachers.map(describeTeacher)}
        value={teacherId}
        onChange={setChosenId}
      />
      <EditorGrid week={week} lessons={lessons} owner={{ teacherId }} />
      {lessons.length > 0 && (
        <Button
          variant="secondary"
          icon={ArrowLeftRight}
          label={t('timetableEditor.reassign.title')}
          onPress={() =>
            navigation.navigate('ReassignLessons', { teacherId, fromDate: week.from_date })
          }
        />
      )}
    </>
  );
}
