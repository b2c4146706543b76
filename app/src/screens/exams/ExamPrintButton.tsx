import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, SegmentedControl, useIsOnline } from '../../components';
import { usePrepareExamPrinting } from '../../hooks/exams';
import { useEnqueueUpload } from '../../hooks/media';
import type { DocumentBuilder } from '../../hooks/printing';
import { useLanguage } from '../../i18n';
import { buildExamDocument } from '../../services/exams/examDocument';
import type { Exam } from '../../services/exams/scoring';
import { joinRecordId } from '../../services/media/uploadTargets';
import { PrintButton } from '../print/PrintButton';

// Each language is named in itself, with the letters that its sheet shows.
const LANGUAGE_OPTIONS = [
  { value: 'ar', label: 'العربية (أ ب ج د)' },
  { value: 'en', label: 'English (A B C D)' },
] as const;
const SPARE_OPTIONS = [1, 2, 5, 10].map((value) => ({ value, label: String(value) }));

export function ExamPrintButton({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useLanguage());
  const [spareCount, setSpareCount] = useState(2);
  const preparePrinting = usePrepareExamPrinting(exam.id);
  const enqueueUpload = useEnqueueUpload('examPdf');
  const printedRevision = useRef(exam.revision);

  const buildDocument: DocumentBuilder = async (context) => {
    const seatedExam = await preparePrinting.mutateAsync();
    printedRevision.current = seatedExam.revision;
    return buildExamDocument(context, seatedExam, spareCount);
  };

  return (
    <PrintButton
      variant="secondary"
      label={t(exam.is_key_only ? 'exams.print.openSheets' : 'exams.print.open')}
      disabled={!useIsOnline()}
      title={exam.title}
      language={language}
      buildDocument={buildDocument}
      onPdfCreated={(uri) => enqueueUpload(joinRecordId(exam.id, printedRevision.current), uri)}
    >
      <FieldFrame label={t('exams.print.language')}>
        <SegmentedControl
          label={t('exams.print.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </FieldFrame>
      <FieldFrame label={t('exams.print.spareCount')} hint={t('exams.print.hint')}>
        <SegmentedControl
          label={t('exams.print.spareCount')}
          options={SPARE_OPTIONS}
          value={spareCount}
          onChange={setSpareCount}
        />
      </FieldFrame>
    </PrintButton>
  );
}
