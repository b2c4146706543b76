import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, ListRow } from '../../components';
import { useHasPermission } from '../../hooks/profile';
import type { SetupProgress } from '../../hooks/setup';
import { useFormat } from '../../utils';
import type { SetupStep } from './steps';

export function SetupStepRow({ step, progress }: { step: SetupStep; progress: SetupProgress }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const navigation = useNavigation();
  const isPermitted = useHasPermission(step.permission);
  const count = progress[step.countField];
  const isDone = count > 0;
  const title = t(`setup.steps.${step.name}.title`);
  const summaries = {
    calendar: t('setup.counts.terms', { count }),
    periods: t('common.counts.lessons', { count }),
    classes: t('classes.count', { count }),
    students: t('common.counts.students', { count }),
    staff: t('setup.counts.staff', { count }),
    timetable: t('setup.timetabledClasses', { value: count, total: progress.class_count }),
  };
  const hint = t(isPermitted ? `setup.steps.${step.name}.hint` : 'setup.notPermitted');
  const subtitle = isDone ? summaries[step.name] : hint;

  return (
    <ListRow
      aria-label={formatList([title, isDone && t('setup.done'), subtitle])}
      leading={<Avatar icon={isDone ? Check : step.icon} tone={isDone ? 'success' : 'accent'} />}
      title={title}
      subtitle={subtitle}
      action={
        isPermitted &&
        'importKind' in step && (
          <IconButton
            icon={FileUp}
            label={t('setup.importStep', { step: title })}
            onPress={() => navigation.navigate('Import', { kind: step.importKind })}
          />
        )
      }
      onPress={isPermitted ? () => navigation.navigate(step.route) : undefined}
    />
  );
}
