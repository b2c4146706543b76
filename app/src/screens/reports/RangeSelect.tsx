import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  DateStepper,
  FilterChips,
  PickerButton,
  ScrollBody,
  Text,
} from '../../components';
import { useFormat, useToday } from '../../utils';
import { getEarliestStart, type RangeSelection } from './dateRanges';

const PRESET_NAMES = ['week', 'month', 'term', 'year'] as const;

function RangeSheet({ selection, onClose }: { selection: RangeSelection; onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const { presets, presetName, range = presets.month } = selection;
  const [draft, setDraft] = useState(range);

  function applyChoice(choice: Parameters<RangeSelection['onChange']>[0]) {
    selection.onChange(choice);
    onClose();
  }

  /** Moves the start too, if it would be after `to` or too far before it. */
  function changeEnd(to: string) {
    const [, from = to] = [getEarliestStart(to), draft.from, to].sort();
    setDraft({ from, to });
  }

  return (
    <BottomSheet
      isOpen
      title={t('reports.range.label')}
      onClose={onClose}
      footer={<Button label={t('reports.range.apply')} onPress={() => applyChoice(draft)} />}
    >
      <ScrollBody>
        <FilterChips
          value={draft.from === range.from && draft.to === range.to ? presetName : null}
          onChange={applyChoice}
          options={PRESET_NAMES.filter((name) => presets[name]).map((name) => ({
            value: name,
            label: t(`reports.range.${name}`),
          }))}
        />
        <Text tone="muted">{t('reports.range.from')}</Text>
        <DateStepper
          value={draft.from}
          minimum={getEarliestStart(draft.to)}
          maximum={draft.to}
          onChange={(from) => setDraft({ ...draft, from })}
        />
        <Text tone="muted">{t('reports.range.to')}</Text>
        <DateStepper value={draft.to} maximum={today} onChange={changeEnd} />
      </ScrollBody>
    </BottomSheet>
  );
}

export function RangeSelect({ selection }: { selection: RangeSelection }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { range, presetName } = selection;

  return (
    <View className="flex-1">
      <PickerButton
        label={t('reports.range.label')}
        valueText={
          presetName
            ? t(`reports.range.${presetName}`)
            : range && `${formatShortDate(range.from)} – ${formatShortDate(range.to)}`
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RangeSheet selection={selection} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
