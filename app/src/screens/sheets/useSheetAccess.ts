import { useHasPermission } from '../../hooks/profile';
import type { Schemas } from '../../services/api/types';
import { useNow } from '../../utils';

/** `teacher` and `admin` may write; the other values name why the sheet is read-only. */
export type SheetAccess = 'teacher' | 'admin' | 'notStarted' | 'closed' | 'viewOnly';

/** Mirrors the server's rule for who may write and when, so that it also holds offline. */
export function useSheetAccess(sheet: Schemas['Sheet']) {
  const isAdministration = useHasPermission('record_attendance');
  const now = useNow();
  const hasStarted = new Date(sheet.starts_at) <= now;

  function getAccess(): SheetAccess {
    if (sheet.is_own && hasStarted && now < new Date(sheet.editable_until)) return 'teacher';
    if (isAdministration) return 'admin';
    if (!sheet.is_own) return 'viewOnly';
    return hasStarted ? 'closed' : 'notStarted';
  }

  const access = getAccess();
  const canWrite = access === 'teacher' || access === 'admin';
  return {
    access,
    canSubmit: canWrite && hasStarted,
    canEditEntry: (entry: Schemas['Entry']) => canWrite && (isAdministration || !entry.admin),
  };
}
