import type { ErrorCode } from '../api/ApiError';
import type { Schemas } from '../api/types';

export type Marks = Pick<Schemas['Entry'], 'attendance' | 'participation' | 'behaviour'>;

/** One tap: a new value for one field of one student. */
export type MarkChange = {
  [Field in keyof Marks]: { field: Field; value: Marks[Field] };
}[keyof Marks];

export type SheetAction =
  | { kind: 'edit'; sheetId: string; studentId: string; change: MarkChange }
  | { kind: 'submit'; sheetId: string };

/** An action with its client timestamp, which is unique within a queue and so identifies it. */
export type SheetOperation = SheetAction & { timestampMs: number };
export type EditOperation = Extract<SheetOperation, { kind: 'edit' }>;
export type FailedOperation = SheetOperation & { errorCode: ErrorCode };

export function isEdit(operation: SheetOperation): operation is EditOperation {
  return operation.kind === 'edit';
}

/** True when `later` sets the same field as `earlier`, or both submit the same sheet. */
export function hasSameTarget(earlier: SheetAction, later: SheetAction): boolean {
  if (earlier.sheetId !== later.sheetId) return false;
  if (earlier.kind === 'submit' || later.kind === 'submit') return earlier.kind === later.kind;
  return earlier.studentId === later.studentId && earlier.change.field === later.change.field;
}

/** Returns the next request's operations: one submit, or a sheet's edits up to its next submit. */
export function selectNextBatch(pending: SheetOperation[]): SheetOperation[] {
  const sheetOperations = pending.filter(({ sheetId }) => sheetId === pending[0]?.sheetId);
  const submitIndex = sheetOperations.findIndex(({ kind }) => kind === 'submit');
  return submitIndex === -1 ? sheetOperations : sheetOperations.slice(0, Math.max(submitIndex, 1));
}

/** Returns `marks` with the queued edits of one student applied in order. */
export function applyPendingEdits(
  { attendance, participation, behaviour }: Marks,
  pending: SheetOperation[],
  target: { sheetId: string; studentId: string },
): Marks {
  return pending
    .filter(isEdit)
    .filter(
      ({ sheetId, studentId }) => sheetId === target.sheetId && studentId === target.studentId,
    )
    .reduce<Marks>((marks, { change }) => ({ ...marks, [change.field]: change.value }), {
      attendance,
      participation,
      behaviour,
    });
}
