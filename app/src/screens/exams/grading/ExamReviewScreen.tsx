import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Screen,
  ScrollBody,
  useConfirm,
  useDiscardGuard,
  useIsOnline,
} from '../../../components';
import type { SheetScan } from '../../../hooks/useSheetScanner';
import type { Exam, ExamStudent } from '../../../services/exams/scoring';
import type { AnswerFlag } from '../../../services/omr';
import { useFormat } from '../../../utils';
import { ExamLoader } from '../ExamLoader';
import { AnswerList } from './AnswerList';
import { ReviewStudent } from './ReviewStudent';
import { SaveNotice } from './SaveNotice';
import { useAnswerEdits } from './useAnswerEdits';
import { useSaveScan } from './useSaveScan';

/** Later rows may be off the screen, so their flags are also listed at the top. */
const VISIBLE_ROW_COUNT = 10;

function ScanReview({ exam, scan }: { exam: Exam; scan: SheetScan }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const edits = useAnswerEdits(scan.answers, scan.flags);
  const { mutate, isPending, isSuccess, error } = useSaveScan(exam.id, scan);
  const [chosenId, setChosenId] = useState<string>();
  const student = exam.students.find(({ id, seat_number }) =>
    chosenId ? id === chosenId : seat_number === scan.seatNumber,
  );
  const { answers, flags } = edits;
  const othersGraded = exam.students.filter((other) => other.result && other !== student);
  const total = exam.students.length;
  const listNumbers = (list: AnswerFlag[]) => formatList(list.map(({ index }) => `${index + 1}`));

  useDiscardGuard(edits.isEdited && !isSuccess);
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  async function saveScan(sheetStudent: ExamStudent) {
    const uncertainFlags = flags.filter(({ reason }) => reason === 'uncertain');
    const prompt = {
      title: t('exams.review.uncertainTitle'),
      message: t('exams.review.uncertainMessage', { numbers: listNumbers(uncertainFlags) }),
      confirmLabel: t('common.actions.save'),
      cancelLabel: t('exams.review.check'),
    };
    if (uncertainFlags.length > 0 && !(await confirm(prompt))) return;
    mutate({ student: sheetStudent, answers });
  }

  return (
    <Screen
      title={t('exams.review.title')}
      subtitle={t('exams.review.subtitle', {
        title: exam.title,
        number: Math.min(othersGraded.length + 1, total),
        total,
      })}
      footer={
        <>
          <SaveNotice error={error} />
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              label={t('exams.review.retake')}
              disabled={isPending}
              onPress={() => navigation.goBack()}
            />
            <Button
              label={t('exams.review.saveNext')}
              isLoading={isPending}
              disabled={!student || !isOnline || isSuccess}
              onPress={() => student && saveScan(student)}
              className="flex-1"
            />
          </View>
        </>
      }
    >
      <ReviewStudent {...{ exam, scan, answers, student }} onChange={setChosenId} />
      <ScrollBody>
        {flags.some(({ index }) => index >= VISIBLE_ROW_COUNT) && (
          <Banner
            tone="warning"
            message={t('exams.review.checkFlags', { numbers: listNumbers(flags) })}
          />
        )}
        <AnswerList exam={exam} edits={edits} photo={{ source: { uri: scan.photoUri } }} />
      </ScrollBody>
    </Screen>
  );
}

export function ExamReviewScreen({
  route: { params },
}: StaticScreenProps<{ examId: string; scan: SheetScan }>) {
  const { t } = useTranslation();

  return (
    <ExamLoader examId={params.examId} title={t('exams.review.title')}>
      {(exam) => <ScanReview key={params.scan.id} exam={exam} scan={params.scan} />}
    </ExamLoader>
  );
}
