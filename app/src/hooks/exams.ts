import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

// Exams share the gradebook's topic, because a write to either changes the other.
const TOPICS = ['grades'];

export function useExams(assessment_id?: string) {
  return usePagedQuery({
    queryKey: ['grades', 'exams', assessment_id],
    fetchPage: (offset, signal) => api.get('/exams', { query: { offset, assessment_id }, signal }),
  });
}

export function useExam(exam_id: string) {
  return useQuery({
    queryKey: ['grades', 'exam', exam_id],
    queryFn: ({ signal }) => api.get('/exams/{exam_id}', { path: { exam_id }, signal }),
  });
}

export function useExamAnalysis(exam_id: string) {
  return useQuery({
    queryKey: ['grades', 'examAnalysis', exam_id],
    queryFn: ({ signal }) => api.get('/exams/{exam_id}/analysis', { path: { exam_id }, signal }),
  });
}

export function useCreateExam() {
  return useApiMutation((body: Schemas['ExamCreate']) => api.post('/exams', { body }), TOPICS);
}

export function useUpdateExam(exam_id: string) {
  return useApiMutation(
    (body: Schemas['ExamUpdate']) => api.put('/exams/{exam_id}', { path: { exam_id }, body }),
    TOPICS,
  );
}

export function useDeleteExam(exam_id: string) {
  return useApiMutation(() => api.delete('/exams/{exam_id}', { path: { exam_id } }), TOPICS);
}

export function usePrepareExamPrinting(exam_id: string) {
  return useApiMutation(
    () => api.post('/exams/{exam_id}/printings', { path: { exam_id } }),
    TOPICS,
  );
}

const RESULT_PATH = '/exams/{exam_id}/results/{student_id}';

export function useSaveExamResult(exam_id: string) {
  return useApiMutation(
    ({ student_id, ...body }: Schemas['ExamResultUpdate'] & { student_id: string }) =>
      api.put(RESULT_PATH, { path: { exam_id, student_id }, body }),
    TOPICS,
  );
}

export function useDeleteExamResult(exam_id: string, student_id: string) {
  return useApiMutation(() => api.delete(RESULT_PATH, { path: { exam_id, student_id } }), TOPICS);
}
