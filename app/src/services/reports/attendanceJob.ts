import { ApiError } from '../api/ApiError';
import { api } from '../api/client';
import type { Schemas } from '../api/types';

const POLL_INTERVAL_MS = 700;

/** Requests the report and, if the server starts a job for it, polls until the job ends. */
export async function fetchAttendanceReport(
  body: Schemas['AttendanceReportRequest'],
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<Schemas['AttendanceReport']> {
  let status = await api.post('/reports/attendance', { body, signal });
  while (status.state === 'pending' && status.job_id) {
    onProgress(status.progress);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const path = { job_id: status.job_id };
    status = await api.get('/reports/attendance/{job_id}', { path, signal });
  }
  if (!status.report) throw new ApiError('internal_error');
  return status.report;
}
