import Frown from 'lucide-react-native/icons/frown';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Smile from 'lucide-react-native/icons/smile';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components';
import type { Marks } from '../../services/offline/sheetOperations';
import { colors } from '../../theme';
import { MarkButton } from './MarkButton';

type Rating = Marks['participation'];

const RATINGS = [
  { rating: 1, name: 'positive', color: colors.success },
  { rating: -1, name: 'negative', color: colors.danger },
] as const;

const ICONS = {
  participation: { positive: Hand, negative: MessageCircleOff },
  behaviour: { positive: Smile, negative: Frown },
};

interface RatingButtonsProps {
  field: keyof typeof ICONS;
  studentName: string;
  value: Rating;
  disabled: boolean;
  onChange: (value: Rating) => void;
}

/** A positive and a negative mark. Tapping the selected one clears it. */
export function RatingButtons({
  field,
  studentName,
  value,
  disabled,
  onChange,
}: RatingButtonsProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row rounded-control bg-inset">
      {RATINGS.map(({ rating, name, color }) => (
        <MarkButton
          key={name}
          role="checkbox"
          label={t('sheets.markLabel', { studentName, mark: t(`sheets.${field}.${name}`) })}
          isSelected={rating === value}
          selectedColor={color}
          disabled={disabled}
          onPress={() => onChange(rating === value ? 0 : rating)}
          className="w-11"
        >
          <Icon icon={ICONS[field][name]} tone={rating === value ? 'inverse' : 'muted'} size={18} />
        </MarkButton>
      ))}
    </View>
  );
}
