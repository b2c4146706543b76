import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '../services/api/client';
import { fetchAttendanceReport } from '../services/reports/attendanceJob';

export interface DateRange {
  from: string;
  to: string;
}

/**
 * A report is a snapshot: it loads once per visit, is never stored on the phone and leaves memory
 * with its screen. It waits while `parameters` is undefined.
 */
function useReportQuery<Parameters, Data>(
  name: string,
  parameters: Parameters | undefined,
  fetchData: (parameters: Parameters, signal: AbortSignal) => Promise<Data>,
) {
  return useQuery({
    queryKey: ['reports', name, parameters],
    queryFn: parameters ? ({ signal }) => fetchData(parameters, signal) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false, poll: false },
  });
}

export function useAbsenceReport(date: string) {
  return useReportQuery('absence', { date }, (query, signal) =>
    api.get('/reports/absence', { query, signal }),
  );
}

/** `progress` is from 0 to 1 while the worker prepares a long range, and otherwise null. */
export function useAttendanceReport(range: DateRange | undefined, class_id: string | null) {
  const [progress, setProgress] = useState<number | null>(null);
  const parameters = range && { from_date: range.from, to_date: range.to, class_id };
  const query = useReportQuery('attendance', parameters, (body, signal) => {
    setProgress(null);
    return fetchAttendanceReport(body, signal, setProgress);
  });
  return { query, progress: query.isFetching ? progress : null };
}

export function useCoverReport(range: DateRange | undefined) {
  return useReportQuery('covers', range, (query, signal) =>
    api.get('/reports/covers', { query, signal }),
  );
}

export function useStrategyReport(range: DateRange | undefined, teacher_id: string | undefined) {
  const parameters = range && teacher_id ? { ...range, teacher_id } : undefined;
  return useReportQuery('strategies', parameters, (query, signal) =>
    api.get('/reports/strategies', { query, signal }),
  );
}

export function useStudentRecord(range: DateRange | undefined, student_id: string) {
  return useReportQuery('student', range && { range, student_id }, ({ range: query }, signal) =>
    api.get('/reports/students/{student_id}', { path: { student_id }, query, signal }),
  );
}

export function useGradesReport(course?: { class_id: string; subject: string; term_id?: string }) {
  return useReportQuery('grades', course, (query, signal) =>
    api.get('/assessments', { query, signal }),
  );
}

export function usePlanReport(year_id?: string) {
  return useReportQuery('plan', { year_id }, (query, signal) =>
    api.get('/plan', { query, signal }),
  );
}

export function useSelfEvaluationReport(year_id?: string) {
  return useReportQuery('selfEvaluation', { year_id }, (query, signal) =>
    api.get('/self-evaluations', { query, signal }),
  );
}
