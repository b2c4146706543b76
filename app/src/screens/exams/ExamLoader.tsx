import type { ReactNode } from 'react';

import { QueryView, Screen } from '../../components';
import { useExam } from '../../hooks/exams';
import type { Exam } from '../../services/exams/scoring';

interface ExamLoaderProps {
  examId: string;
  title: string;
  /** Renders a whole screen. It stays mounted through a failed refresh, so it keeps its edits. */
  children: (exam: Exam) => ReactNode;
}

export function ExamLoader({ examId, title, children }: ExamLoaderProps) {
  const query = useExam(examId);
  if (query.data && !query.error?.isPermanent) return children(query.data);

  return (
    <Screen title={title}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}
