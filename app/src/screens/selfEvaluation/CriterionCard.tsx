import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Chip,
  Icon,
  SegmentedControl,
  Text,
  Touchable,
  useIsOnline,
  useToast,
} from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useRateCriterion, type Criterion } from '../../hooks/selfEvaluation';
import { PreviousRating, RatingChip } from './RatingChips';
import { useRatingLabels } from './useRatingLabels';

interface CriterionCardProps {
  criterion: Criterion;
  yearId: string;
  onOpenEvidence: () => void;
}

/** One tap saves a rating. */
export function CriterionCard({ criterion, yearId, onOpenEvidence }: CriterionCardProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const canManage = useHasPermission('manage_plan');
  const { getTitle, ratingOptions } = useRatingLabels();
  const rate = useRateCriterion(yearId, criterion.id);
  const photoCount = criterion.photo_keys.length;
  const hasEvidence = criterion.evidence !== '' || photoCount > 0;
  const emptyLabel = t(canManage ? 'selfEvaluation.evidence.add' : 'selfEvaluation.evidence.none');

  return (
    <Card padding="none" className="gap-2 px-4 pb-1 pt-3" testID="criterion-card">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="label">{getTitle(criterion)}</Text>
          <PreviousRating rating={criterion.previous_rating} />
        </View>
        {!canManage && <RatingChip rating={criterion.rating} />}
      </View>
      {canManage && (
        <SegmentedControl
          label={getTitle(criterion)}
          options={ratingOptions}
          value={rate.isPending ? rate.variables.rating : criterion.rating}
          disabled={!isOnline || rate.isPending}
          onChange={(rating) => void rate.mutateAsync({ rating }).catch(toast.showError)}
        />
      )}
      <Touchable onPress={onOpenEvidence} className="-mt-1 min-h-11 flex-row items-center gap-2">
        <Icon icon={Paperclip} tone={hasEvidence ? 'accent' : 'muted'} size={16} />
        <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1">
          {hasEvidence ? criterion.evidence || t('selfEvaluation.evidence.photos') : emptyLabel}
        </Text>
        {photoCount > 0 && <Chip icon={Images} label={String(photoCount)} />}
        <Icon icon={ChevronRight} tone="muted" size={16} mirrored />
      </Touchable>
    </Card>
  );
}
