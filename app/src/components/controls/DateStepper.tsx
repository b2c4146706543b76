import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, useFormat } from '../../utils';
import { Text } from '../content/Text';
import { usePlatform } from '../platformContext';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface DateStepperProps {
  /** An ISO date, as are `minimum` and `maximum`. */
  value: string;
  onChange: (value: string) => void;
  minimum?: string;
  maximum?: string;
}

/** Steps one day at a time; pressing the date opens the device's picker. */
export function DateStepper({ value, onChange, minimum, maximum }: DateStepperProps) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormat();
  const { DatePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View className="flex-row items-center rounded-control border border-line bg-card">
      <IconButton
        icon={ChevronLeft}
        mirrored
        variant="plain"
        label={t('common.actions.previous')}
        disabled={minimum !== undefined && value <= minimum}
        onPress={() => onChange(addDays(value, -1))}
      />
      <Touchable onPress={() => setIsPickerOpen(true)} className="min-h-11 flex-1 justify-center">
        <Text variant="label" align="center">
          {formatFullDate(value)}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        mirrored
        variant="plain"
        label={t('common.actions.next')}
        disabled={maximum !== undefined && value >= maximum}
        onPress={() => onChange(addDays(value, 1))}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={t('common.labels.date')}
          value={value}
          minimum={minimum}
          maximum={maximum}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </View>
  );
}
