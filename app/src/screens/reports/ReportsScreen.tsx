import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Card,
  EmptyState,
  Screen,
  ScrollBody,
  SectionHeader,
  Text,
  useIsCompact,
} from '../../components';
import { useProfile } from '../../hooks/profile';
import { listPermittedReports, REPORT_GROUPS } from './catalogue';

export function ReportsScreen() {
  const { t } = useTranslation();
  const basisClassName = useIsCompact() ? 'basis-full' : 'basis-2/5';
  const navigation = useNavigation();
  const reports = listPermittedReports(useProfile());
  const groups = REPORT_GROUPS.filter((group) => reports.some((report) => report.group === group));

  return (
    <Screen title={t('reports.title')} subtitle={t('reports.subtitle')}>
      <ScrollBody>
        {reports.length === 0 && (
          <EmptyState
            icon={Lock}
            tone="warning"
            title={t('common.states.forbiddenTitle')}
            message={t('common.states.forbiddenMessage')}
          />
        )}
        {groups.map((group) => (
          <Fragment key={group}>
            <SectionHeader title={t(`reports.groups.${group}`)} />
            <View className="flex-row flex-wrap gap-3">
              {reports
                .filter((report) => report.group === group)
                .map(({ name, route, icon, tone }) => (
                  <Card
                    key={name}
                    className={`grow gap-1 ${basisClassName}`}
                    accessibilityLabel={t(`reports.${name}.title`)}
                    onPress={() => navigation.navigate(route)}
                  >
                    <Avatar icon={icon} tone={tone} />
                    <Text variant="label" className="mt-1">
                      {t(`reports.${name}.title`)}
                    </Text>
                    <Text variant="caption" tone="muted">
                      {t(`reports.${name}.description`)}
                    </Text>
                  </Card>
                ))}
            </View>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
