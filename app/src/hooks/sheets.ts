import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import type { Schemas } from '../services/api/types';
import {
  applyPendingEdits,
  type Marks,
  type SheetOperation,
} from '../services/offline/sheetOperations';
import { createSheetQuery, prefetchSheets } from '../services/offline/sheetSync';
import { addDays, useToday } from '../utils';
import { useHasPermission } from './profile';
import { useSheetQueueState } from './sheetQueue';

type Entry = Schemas['Entry'];

// A Thursday sheet can be edited until Sunday.
const PREFETCH_PAST_DAY_COUNT = 3;
const PREFETCH_FUTURE_DAY_COUNT = 7;
const PREFETCH_INTERVAL_MS = 15 * 60_000;

/** The server's copy of a sheet. `useEntryMarks` and `useAttendanceTotals` add queued edits. */
export function useSheet(sheetId: string) {
  return useQuery({ ...createSheetQuery(sheetId), staleTime: 0 });
}

/** Returns a function that applies queued edits, except those that an admin entry will refuse. */
function useMarksResolver(sheetId: string) {
  const isAdministration = useHasPermission('record_attendance');
  return (entry: Entry, pending: SheetOperation[]) =>
    applyPendingEdits(entry, entry.admin && !isAdministration ? [] : pending, {
      sheetId,
      studentId: entry.student_id,
    });
}

export function useEntryMarks(sheetId: string, entry: Entry): Marks {
  const resolveMarks = useMarksResolver(sheetId);
  return useSheetQueueState(useShallow(({ pending }) => resolveMarks(entry, pending)));
}

export function useAttendanceTotals({ id, entries }: Schemas['Sheet']) {
  const resolveMarks = useMarksResolver(id);
  return useSheetQueueState(
    useShallow(({ pending }) => {
      const totals = { present: 0, absent: 0, late: 0, excused: 0 };
      for (const entry of entries) totals[resolveMarks(entry, pending).attendance] += 1;
      return totals;
    }),
  );
}

/** True from the tap on Submit until the server has accepted or refused it. */
export function useIsSubmitQueued(sheetId: string): boolean {
  return useSheetQueueState(({ pending }) =>
    pending.some((operation) => operation.kind === 'submit' && operation.sheetId === sheetId),
  );
}

export function useSheetPrefetch(): void {
  const queryClient = useQueryClient();
  const today = useToday();
  const from = addDays(today, -PREFETCH_PAST_DAY_COUNT);
  const to = addDays(today, PREFETCH_FUTURE_DAY_COUNT);

  useQuery({
    // The "covers" topic announces a new cover lesson, whose sheet is needed offline too.
    queryKey: ['covers', 'sheet-prefetch', today],
    queryFn: () => prefetchSheets(queryClient, from, to),
    enabled: useHasPermission('teach'),
    staleTime: PREFETCH_INTERVAL_MS,
    refetchInterval: PREFETCH_INTERVAL_MS,
    meta: { persist: false, poll: false },
  });
}
