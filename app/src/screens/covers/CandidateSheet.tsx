import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  EmptyState,
  List,
  QueryView,
  SearchField,
  useNoResultsState,
} from '../../components';
import { useCoverCandidates, type CoverChoice, type PlannedCover } from '../../hooks/covers';
import { matchesSearch, useFormat } from '../../utils';
import { CandidateRow } from './CandidateRow';
import { createChoice } from './choices';
import { useCoverLabels } from './useCoverLabels';

interface CandidateSheetProps {
  cover: PlannedCover;
  choices: CoverChoice[];
  /** Receives no choice when the leader undoes theirs. */
  onChoose: (choice?: CoverChoice) => void;
  onClose: () => void;
}

/** The teachers who may take a cover, in fairness order, and why the others may not. */
export function CandidateSheet({ cover, choices, onChoose, onClose }: CandidateSheetProps) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { formatTitle, formatSubjects, formatInsteadOf } = useCoverLabels();
  const noResultsState = useNoResultsState();
  const query = useCoverCandidates(cover, choices);
  const [searchText, setSearchText] = useState('');
  const { teacher: selectedTeacher, state } = cover.proposal ?? cover;

  const renderStateButton = (target: CoverChoice['state'], label: string) =>
    state !== target && (
      <Button
        variant="secondary"
        size="small"
        className="flex-1"
        label={label}
        onPress={() => onChoose(createChoice(cover, target))}
      />
    );
  const footer = (
    <View className="gap-1">
      <View className="flex-row gap-2">
        {renderStateButton('not_needed', t('covers.states.not_needed'))}
        {renderStateButton('open', t('covers.candidates.leaveOpen'))}
      </View>
      {cover.proposal?.is_manual && (
        <Button variant="link" label={t('covers.candidates.restore')} onPress={onChoose} />
      )}
    </View>
  );

  return (
    <BottomSheet
      isOpen
      isTall
      title={formatTitle(cover)}
      subtitle={formatList([formatSubjects(cover), formatInsteadOf(cover)])}
      footer={footer}
      onClose={onClose}
    >
      <SearchField value={searchText} onChange={setSearchText} />
      <View className="flex-1 gap-3">
        <QueryView query={query} empty={{ title: t('covers.distribution.noTeachers') }}>
          {(candidates) => (
            <List
              items={candidates.filter(({ teacher }) =>
                matchesSearch(teacher.full_name, searchText),
              )}
              getKey={({ teacher }) => teacher.id}
              getSectionTitle={({ exclusion }) =>
                t(`covers.candidates.${exclusion ? 'excluded' : 'eligible'}Section`)
              }
              emptyContent={<EmptyState {...noResultsState} />}
              renderItem={(candidate) => (
                <CandidateRow
                  candidate={candidate}
                  isSelected={candidate.teacher.id === selectedTeacher?.id}
                  onPress={() => onChoose(createChoice(cover, 'assigned', candidate.teacher.id))}
                />
              )}
            />
          )}
        </QueryView>
      </View>
    </BottomSheet>
  );
}
