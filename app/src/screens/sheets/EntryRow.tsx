import { memo } from 'react';
import { View } from 'react-native';

import { Card, useHaptics, useIsCompact } from '../../components';
import type { OpenPass } from '../../hooks/passes';
import { useSheetQueue } from '../../hooks/sheetQueue';
import { useEntryMarks } from '../../hooks/sheets';
import type { Schemas } from '../../services/api/types';
import type { MarkChange } from '../../services/offline/sheetOperations';
import { AttendanceButtons } from './AttendanceButtons';
import { EntryStudent } from './EntryStudent';
import { RatingButtons } from './RatingButtons';

interface EntryRowProps {
  sheetId: string;
  entry: Schemas['Entry'];
  pass: OpenPass | undefined;
  rosterNumber: number;
  isEditable: boolean;
  onOpenActions: (entry: Schemas['Entry']) => void;
}

/** Subscribes to its own student's queued edits, so a tap re-renders no other row. */
export const EntryRow = memo(function EntryRow({
  sheetId,
  entry,
  pass,
  rosterNumber,
  isEditable,
  onOpenActions,
}: EntryRowProps) {
  const haptics = useHaptics();
  const { enqueue } = useSheetQueue();
  const marks = useEntryMarks(sheetId, entry);
  const buttonProps = { studentName: entry.full_name, disabled: !isEditable };
  // The four attendance labels need a line of their own in a compact layout.
  const isNarrow = useIsCompact();

  function recordChange(change: MarkChange) {
    haptics.select();
    enqueue({ kind: 'edit', sheetId, studentId: entry.student_id, change });
  }

  const [participationButtons, behaviourButtons] = (['participation', 'behaviour'] as const).map(
    (field) => (
      <RatingButtons
        key={field}
        {...buttonProps}
        field={field}
        value={marks[field]}
        onChange={(value) => recordChange({ field, value })}
      />
    ),
  );

  return (
    <Card padding="none" className="gap-1.5 px-2.5 py-2">
      <View className="flex-row items-center gap-2">
        <EntryStudent
          entry={entry}
          pass={pass}
          rosterNumber={rosterNumber}
          onPress={() => onOpenActions(entry)}
        />
        {!isNarrow && participationButtons}
      </View>
      <View className="flex-row gap-2">
        <AttendanceButtons
          {...buttonProps}
          value={marks.attendance}
          onChange={(value) => recordChange({ field: 'attendance', value })}
        />
        {!isNarrow && behaviourButtons}
      </View>
      {isNarrow && (
        <View className="flex-row justify-between">
          {participationButtons}
          {behaviourButtons}
        </View>
      )}
    </Card>
  );
});
