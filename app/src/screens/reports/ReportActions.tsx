import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListCard, ScrollBody, SwitchRow, useIsOnline, useToast } from '../../components';
import { useShareDownload, type DocumentBuilder } from '../../hooks/printing';
import { useProfile } from '../../hooks/profile';
import type { PrintContext } from '../../services/print';
import { buildReportDocument } from '../../services/reports/document';
import { getFileStem, type Report } from '../../services/reports/model';
import { fetchWorkbook } from '../../services/reports/workbook';
import { PrintButton } from '../print/PrintButton';

interface ReportActionsProps {
  context: PrintContext;
  report: Report;
  /** Prints this in place of the report's tables. */
  buildDocument?: DocumentBuilder;
}

export function ReportActions({ context, report, buildDocument }: ReportActionsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { full_name } = useProfile();
  const download = useShareDownload();
  const [isExcluded, setIsExcluded] = useState<Record<string, boolean>>({});
  const tables = report.tables.filter(({ title }) => !isExcluded[title]);

  function shareWorkbook() {
    const fetchBytes = () => fetchWorkbook(context, report);
    download.mutate(
      { name: getFileStem(report), extension: 'xlsx', fetchBytes },
      { onError: toast.showError },
    );
  }

  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <PrintButton
          variant="primary"
          title={report.title}
          buildDocument={
            buildDocument ?? (() => buildReportDocument(context, { ...report, tables }, full_name))
          }
        >
          {!buildDocument && report.tables.length > 1 && (
            <ScrollBody>
              <ListCard>
                {report.tables.map(({ title, rows }) => (
                  <SwitchRow
                    key={title}
                    title={title}
                    subtitle={t('reports.rowCount', { count: rows.length })}
                    value={!isExcluded[title]}
                    onChange={(isIncluded) =>
                      setIsExcluded({ ...isExcluded, [title]: !isIncluded })
                    }
                  />
                ))}
              </ListCard>
            </ScrollBody>
          )}
        </PrintButton>
      </View>
      <Button
        variant="secondary"
        icon={FileSpreadsheet}
        label={t('reports.excel')}
        isLoading={download.isPending}
        disabled={!isOnline}
        onPress={shareWorkbook}
      />
    </View>
  );
}
