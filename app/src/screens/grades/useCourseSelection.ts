import { useState } from 'react';

import { useCourses, type Course } from '../../hooks/grades';

export const getCourseKey = ({ school_class, subject }: Course) => `${school_class.id}/${subject}`;

/** The course and term that a screen shows: at first, the user's first course in this term. */
export function useCourseSelection() {
  const coursesQuery = useCourses();
  const [courseKey, selectCourse] = useState<string>();
  const [term, selectTerm] = useState<{ id: string; starts_on: string }>();
  const courses = coursesQuery.data ?? [];
  const course = courses.find((item) => getCourseKey(item) === courseKey) ?? courses[0];
  return { coursesQuery, courses, course, selectCourse, term, selectTerm };
}

export type CourseSelection = ReturnType<typeof useCourseSelection>;
