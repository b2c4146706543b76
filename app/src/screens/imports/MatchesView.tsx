import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, FieldFrame, List, ListRow, SegmentedControl, Text } from '../../components';
import type { ImportPreview } from '../../hooks/imports';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';
import type { PreviewViewProps } from './ChangesView';
import { ClassMatchSheet, GradeMatchSheet, TeacherMatchSheet } from './MatchSheets';

const STATE_TONES = {
  unresolved: 'danger',
  similar: 'warning',
  new: 'info',
  matched: 'success',
} as const;
const FIRST_GRADES = [1, 7, 10] as const;

type MatchItem = { name: string; state: keyof typeof STATE_TONES } & (
  | { group: 'grades'; match: Schemas['GradeMatch'] }
  | { group: 'classes'; match: Schemas['ClassMatch'] }
  | { group: 'teachers'; match: Schemas['TeacherMatch'] }
);

function listMatchItems({ grades, classes, teachers }: ImportPreview): MatchItem[] {
  return [
    ...grades.map((match): MatchItem => {
      const state = match.grade ? 'matched' : 'unresolved';
      return { group: 'grades', name: match.label, state, match };
    }),
    ...classes.map((match): MatchItem => {
      const storedState = match.school_class ? 'matched' : 'unresolved';
      return {
        group: 'classes',
        name: match.name,
        state: match.is_new ? 'new' : storedState,
        match,
      };
    }),
    ...teachers.map((match): MatchItem => {
      const certainState = match.staff_id ? 'matched' : 'new';
      const state = match.is_guess ? 'similar' : certainState;
      return { group: 'teachers', name: match.name, state, match };
    }),
  ];
}

function MatchRow({ item, onPress }: { item: MatchItem; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatClass, formatGrade, formatList } = useFormat();

  function formatTarget() {
    switch (item.group) {
      case 'grades':
        return formatList([
          item.match.grade ? formatGrade(item.match.grade) : t('imports.matches.chooseGrade'),
          t('common.counts.students', { count: item.match.row_count }),
        ]);
      case 'classes':
        return item.match.school_class
          ? formatClass(item.match.school_class)
          : t('imports.matches.chooseClass');
      case 'teachers':
        return item.match.staff_name ?? t('imports.matches.createTeacher');
    }
  }

  return (
    <ListRow
      title={item.name}
      subtitle={formatTarget()}
      trailing={
        <Chip tone={STATE_TONES[item.state]} label={t(`imports.matches.states.${item.state}`)} />
      }
      onPress={onPress}
    />
  );
}

/** Lists how each grade, class and teacher in the file was read, and corrects one on a press. */
export function MatchesView({ preview, options, onChangeOptions }: PreviewViewProps) {
  const { t } = useTranslation();
  const [editedItem, setEditedItem] = useState<MatchItem>();
  const closeSheet = () => setEditedItem(undefined);
  const firstGrade = preview.timetable?.first_grade;

  const header = (
    <>
      <Text variant="caption" tone="muted">
        {t('imports.matches.hint')}
      </Text>
      {firstGrade ? (
        <FieldFrame label={t('imports.matches.stage')}>
          <SegmentedControl
            label={t('imports.matches.stage')}
            options={FIRST_GRADES.map((value) => ({
              value,
              label: t(`imports.matches.stages.${value}`),
            }))}
            value={options.first_grade ?? firstGrade}
            onChange={(first_grade) => onChangeOptions({ first_grade })}
          />
        </FieldFrame>
      ) : null}
    </>
  );

  return (
    <>
      <List
        items={listMatchItems(preview)}
        getKey={({ group, name }) => `${group}:${name}`}
        getSectionTitle={({ group }) => t(`imports.matches.groups.${group}`)}
        renderItem={(item) => <MatchRow item={item} onPress={() => setEditedItem(item)} />}
        header={header}
      />
      {editedItem?.group === 'grades' && (
        <GradeMatchSheet
          match={editedItem.match}
          onChange={(grade) =>
            onChangeOptions({ grades: { ...options.grades, [editedItem.name]: grade } })
          }
          onClose={closeSheet}
        />
      )}
      {editedItem?.group === 'classes' && (
        <ClassMatchSheet
          match={editedItem.match}
          onChange={(schoolClass) =>
            onChangeOptions({ classes: { ...options.classes, [editedItem.name]: schoolClass } })
          }
          onClose={closeSheet}
        />
      )}
      {editedItem?.group === 'teachers' && (
        <TeacherMatchSheet
          match={editedItem.match}
          candidates={preview.teacher_candidates}
          onChange={(staffId) =>
            onChangeOptions({ teachers: { ...options.teachers, [editedItem.name]: staffId } })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
