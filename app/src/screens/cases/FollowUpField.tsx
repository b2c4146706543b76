import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FilterChips, type FieldProps } from '../../components';
import { addDays, useToday } from '../../utils';

const DAY_COUNT_BY_INTERVAL = [
  ['week', 7],
  ['twoWeeks', 14],
  ['fourWeeks', 28],
] as const;

/** An optional date with shortcuts, all of which fall on today's weekday. */
export function FollowUpField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController(props);
  const options = DAY_COUNT_BY_INTERVAL.map(([interval, dayCount]) => ({
    value: addDays(today, dayCount),
    label: t(`cases.intervals.${interval}`),
  }));

  return (
    <>
      <DateField {...props} label={t('cases.nextFollowUp')} minimum={today} isOptional />
      <FilterChips options={options} value={field.value} onChange={field.onChange} />
    </>
  );
}
