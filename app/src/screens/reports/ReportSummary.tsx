import { View } from 'react-native';

import { Card, DetailRow, LineChart, ListCard, ProgressBar, Text } from '../../components';
import type { Report } from '../../services/reports/model';

/** The headline figure with its trend, the other figures, and the report's fields. */
export function ReportSummary({ report }: { report: Report }) {
  const { figures, trend = [], fields, note } = report;
  const [headline, ...others] = figures;

  return (
    <>
      <Card variant="hero" className="gap-3">
        <View>
          <Text variant="label">{report.title}</Text>
          <Text variant="caption" tone="muted">
            {report.subtitle}
          </Text>
        </View>
        {headline && (
          <View className="gap-1">
            <View className="flex-row flex-wrap items-baseline gap-x-3">
              <Text variant="metric">{headline.value}</Text>
              <Text tone="muted">{headline.label}</Text>
            </View>
            {trend.length > 1 ? (
              <LineChart label={headline.label} points={trend} />
            ) : (
              headline.progress !== undefined && (
                <ProgressBar label={headline.label} progress={headline.progress} />
              )
            )}
          </View>
        )}
        <View className="flex-row flex-wrap gap-2">
          {others.map(({ label, value, tone }) => (
            <View
              key={label}
              className={`grow rounded-control bg-inset px-1 py-2 ${others.length > 3 ? 'basis-2/5' : 'basis-1/4'}`}
            >
              <Text variant="title" tone={tone} align="center">
                {value}
              </Text>
              <Text variant="micro" tone="muted" align="center">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
      {fields && (
        <ListCard>
          {fields.map((field) => (
            <DetailRow key={field.label} {...field} />
          ))}
        </ListCard>
      )}
    </>
  );
}
