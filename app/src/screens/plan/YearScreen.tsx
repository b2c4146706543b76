import type { ReactNode } from 'react';

import { Screen } from '../../components';
import type { Schemas } from '../../services/api/types';
import { PrintButton } from '../print/PrintButton';
import type { PrintSheetProps } from '../print/PrintSheet';
import { useYearSubtitle, YearButton } from './YearButton';

interface YearScreenProps {
  title: string;
  /** Undefined until the screen's data has loaded. */
  year: Schemas['YearName'] | undefined;
  onYearChange: (yearId: string) => void;
  /** Omit while there is nothing to print. */
  report?: Pick<PrintSheetProps, 'title' | 'buildDocument'>;
  children: ReactNode;
}

/** A screen about one academic year, with a year picker and a print button. */
export function YearScreen({ title, year, onYearChange, report, children }: YearScreenProps) {
  return (
    <Screen
      title={title}
      subtitle={useYearSubtitle(year)}
      actions={
        <>
          <YearButton yearId={year?.id} onChange={onYearChange} />
          {report && <PrintButton {...report} />}
        </>
      }
    >
      {children}
    </Screen>
  );
}
