import { api } from '../api/client';
import type { Schemas } from '../api/types';

interface UploadTarget {
  kind: Schemas['MediaKind'];
  /** True if a record holds one file, so that a new upload replaces a queued one. */
  isSingle: boolean;
  /** Puts the uploaded file on its record. It may be repeated, so it must be idempotent. */
  attach: (recordId: string, key: string) => Promise<unknown>;
  /** The query topics to refetch afterwards. */
  topics: string[];
}

/** The `recordId` of a record that two values identify. */
export const joinRecordId = (first: string, second: string | number) => `${first}/${second}`;
const splitRecordId = (recordId: string) => recordId.split('/') as [string, string];

/** The records that take queued uploads. The queue stores these names, so do not rename one. */
export const UPLOAD_TARGETS = {
  caseNotePhoto: {
    kind: 'image',
    isSingle: true,
    attach: (note_id, photo_key) =>
      api.put('/case-notes/{note_id}/photo', { path: { note_id }, body: { photo_key } }),
    topics: ['counselling'],
  },
  evidencePhoto: {
    kind: 'image',
    isSingle: false,
    // The record id is "<year id>/<criterion id>".
    attach(recordId, key) {
      const [year_id = '', criterion_id = ''] = recordId.split('/');
      return api.put('/self-evaluations/{year_id}/criteria/{criterion_id}/photos/{key}', {
        path: { year_id, criterion_id, key },
      });
    },
    topics: ['selfEvaluation'],
  },
  answerSheet: {
    kind: 'image',
    isSingle: true,
    attach(recordId, image_key) {
      const [exam_id, student_id] = splitRecordId(recordId);
      return api.put('/exams/{exam_id}/results/{student_id}/image', {
        path: { exam_id, student_id },
        body: { image_key },
      });
    },
    topics: ['grades'],
  },
  examPdf: {
    kind: 'pdf',
    isSingle: true,
    attach(recordId, pdf_key) {
      const [exam_id, revision] = splitRecordId(recordId);
      const body = { pdf_key, revision: Number(revision) };
      return api.put('/exams/{exam_id}/pdf', { path: { exam_id }, body });
    },
    topics: ['grades'],
  },
  studentPhoto: {
    kind: 'portrait',
    isSingle: true,
    attach: (student_id, photo_key) =>
      api.put('/students/{student_id}/photo', { path: { student_id }, body: { photo_key } }),
    topics: ['students', 'attendance'],
  },
} satisfies Record<string, UploadTarget>;

export type UploadTargetName = keyof typeof UPLOAD_TARGETS;
