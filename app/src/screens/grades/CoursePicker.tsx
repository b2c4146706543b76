import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, PickerButton, SelectSheet } from '../../components';
import { useFormat } from '../../utils';
import { getCourseKey, type CourseSelection } from './useCourseSelection';

const MAX_CHIP_COUNT = 8;

/** Chips for a teacher's few courses, and a searchable sheet for the whole school's. */
export function CoursePicker({ courses, course, selectCourse }: CourseSelection) {
  const { t } = useTranslation();
  const { formatClass, formatList } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const hasOneSubject = courses.every(({ subject }) => subject === course?.subject);
  const choice = {
    value: course && getCourseKey(course),
    onChange: selectCourse,
    options: courses.map((item) => ({
      value: getCourseKey(item),
      label: formatList([formatClass(item.school_class), !hasOneSubject && item.subject]),
    })),
  };

  if (courses.length <= MAX_CHIP_COUNT) return <FilterChips {...choice} />;
  return (
    <>
      <PickerButton
        label={t('grades.course')}
        valueText={choice.options.find(({ value }) => value === choice.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        {...choice}
        title={t('grades.course')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
