import type { Option } from '../../components';
import { useCourses } from '../../hooks/grades';
import type { Assessment } from '../../services/grades/grid';
import { useFormat } from '../../utils';

/** The other classes to which the user teaches the assessment's subject. */
export function useCopyTargets({ class_id, subject }: Assessment): Option[] {
  const { formatClass } = useFormat();
  const { data: courses = [] } = useCourses();
  return courses
    .filter((course) => course.can_edit && course.subject === subject)
    .filter(({ school_class }) => school_class.id !== class_id)
    .map(({ school_class }) => ({ value: school_class.id, label: formatClass(school_class) }));
}
