import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, SelectField, TextField, ToggleChipsField, useZodForm } from '../../components';
import { useSaveSchoolSettings } from '../../hooks/calendar';
import { useProfile } from '../../hooks/profile';
import { fieldRules, useFormat } from '../../utils';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const schema = z.object({
  name: fieldRules.name,
  timezone: fieldRules.selection,
  weekdays: z.array(z.number()).min(1),
});

export function SchoolSettingsScreen() {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const { name, timezone, weekdays } = useProfile().school;
  const saveSettings = useSaveSchoolSettings();
  const form = useZodForm(schema, { name, timezone, weekdays });
  const { control } = form;
  // The operator may have set a timezone that has no translated name.
  const cityNames = { [timezone]: timezone, ...t('setup.timezones', { returnObjects: true }) };

  return (
    <FormScreen title={t('setup.settings.title')} form={form} onSubmit={saveSettings.mutateAsync}>
      <TextField
        control={control}
        name="name"
        label={t('setup.settings.name')}
        hint={t('setup.settings.nameHint')}
      />
      <SelectField
        control={control}
        name="timezone"
        icon={Globe}
        label={t('setup.settings.timezone')}
        options={Object.entries(cityNames).map(([value, label]) => ({ value, label }))}
      />
      <ToggleChipsField
        control={control}
        name="weekdays"
        label={t('setup.settings.weekdays')}
        hint={t('setup.settings.weekdaysHint')}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
      />
    </FormScreen>
  );
}
