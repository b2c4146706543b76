import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, SelectSheet } from '../../components';
import { useAcademicYears } from '../../hooks/calendar';

interface YearButtonProps {
  yearId: string | undefined;
  onChange: (yearId: string) => void;
}

export function useYearSubtitle(year: { name: string } | undefined): string | undefined {
  const { t } = useTranslation();
  return year && t('plan.yearSubtitle', { name: year.name });
}

/** Hidden unless the school has more than one year. */
export function YearButton({ yearId, onChange }: YearButtonProps) {
  const { t } = useTranslation();
  const { data: years = [] } = useAcademicYears();
  const [isOpen, setIsOpen] = useState(false);
  if (years.length < 2) return null;

  return (
    <>
      <IconButton
        icon={CalendarRange}
        label={t('plan.changeYear')}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        title={t('plan.year')}
        options={years.map(({ id, name }) => ({ value: id, label: name }))}
        value={yearId}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
