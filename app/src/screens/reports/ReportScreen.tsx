import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  QueryView,
  Screen,
  ScrollBody,
  Skeleton,
  type EmptyStateProps,
  type QueryState,
} from '../../components';
import { useProfile } from '../../hooks/profile';
import { useLanguage } from '../../i18n';
import { ApiError } from '../../services/api/ApiError';
import { createPrintContext, type PrintContext, type PrintDocument } from '../../services/print';
import type { Report } from '../../services/reports/model';
import { useSchoolClock } from '../../utils';
import { ReportActions } from './ReportActions';
import { ReportSummary } from './ReportSummary';
import { ReportTable } from './ReportTable';

const SKELETON_HEIGHTS = [220, 44, 240];

interface ReportScreenProps<Data> {
  title: string;
  /** The controls that choose the report's parameters, laid out in one row. */
  children: ReactNode;
  query: QueryState<Data>;
  /** Returns undefined while a parameter is missing. */
  buildReport: (context: PrintContext, data: Data) => Report | undefined;
  /** For a report that has its own page layout. */
  buildDocument?: (context: PrintContext, data: Data) => PrintDocument;
  empty?: Pick<EmptyStateProps, 'message'> & { isEmpty: (data: Data) => boolean };
  /** Shown in place of the preview, such as a job's progress. */
  placeholder?: ReactNode;
}

/** A report's parameters, its preview, and its print and export actions. */
export function ReportScreen<Data>(props: ReportScreenProps<Data>) {
  const { title, children, query, buildReport, buildDocument, empty, placeholder } = props;
  const { t } = useTranslation();
  const context = createPrintContext(useLanguage(), useProfile().school.name, useSchoolClock());
  const { data, error } = query;
  const isRefused = error instanceof ApiError && error.isPermanent;
  const hasPreview = data !== undefined && !placeholder && !isRefused && !empty?.isEmpty(data);
  const report = hasPreview ? buildReport(context, data) : undefined;

  return (
    <Screen
      title={title}
      footer={
        hasPreview &&
        report && (
          <ReportActions
            context={context}
            report={report}
            buildDocument={buildDocument && (() => buildDocument(context, data))}
          />
        )
      }
    >
      <View className="flex-row gap-2">{children}</View>
      {placeholder || (
        <QueryView
          query={query}
          isEmpty={() => !report}
          empty={{ icon: FileSearch, title: t('reports.emptyTitle'), message: empty?.message }}
          skeleton={SKELETON_HEIGHTS.map((height) => (
            <Skeleton key={height} height={height} />
          ))}
        >
          {() =>
            report && (
              <ScrollBody onRefresh={query.refetch}>
                <ReportSummary report={report} />
                {report.tables.map((table) => (
                  <ReportTable key={table.title} context={context} table={table} />
                ))}
              </ScrollBody>
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
