import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl, Text, type Option } from '../../components';
import type { Rating, RubricItem } from '../../hooks/visits';
import type { VisitDraft } from '../../store/visitDrafts';
import { getItemTitle, RATING_LEVELS, RATING_TONES } from '../../utils';
import { RatingChip } from './RatingChip';

interface RatingRowProps {
  item: RubricItem;
  rating: Rating | undefined;
  onEdit: (edits: VisitDraft) => void;
}

/** Memoised, so that typing a note does not render the rubric again. */
export const RatingRow = memo(function RatingRow({ item, rating, onEdit }: RatingRowProps) {
  const { t, i18n } = useTranslation();
  const title = getItemTitle(item, i18n.language);
  const options: Option<Rating>[] = [
    ...RATING_LEVELS.map((value) => ({ value, label: String(value), tone: RATING_TONES[value] })),
    { value: 'not_observed', label: t('visits.editor.notObserved') },
  ];

  return (
    <View className="gap-2 py-3">
      <View className="min-h-7 flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        {rating && <RatingChip rating={rating} />}
      </View>
      <SegmentedControl
        label={title}
        options={options}
        value={rating}
        onChange={(value) => onEdit({ ratings: { [item.id]: value } })}
      />
    </View>
  );
});
