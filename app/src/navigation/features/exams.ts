import ScanLine from 'lucide-react-native/icons/scan-line';

import type { SheetScan } from '../../hooks/useSheetScanner';
import { EditExamScreen } from '../../screens/exams/editor/EditExamScreen';
import { NewExamScreen, type NewExamParams } from '../../screens/exams/editor/NewExamScreen';
import { ExamScreen } from '../../screens/exams/ExamScreen';
import { ExamsScreen } from '../../screens/exams/ExamsScreen';
import { ExamResultScreen } from '../../screens/exams/grading/ExamResultScreen';
import { ExamReviewScreen } from '../../screens/exams/grading/ExamReviewScreen';
import { ExamScanScreen } from '../../screens/exams/grading/ExamScanScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Exams: undefined;
    Exam: { examId: string };
    NewExam: NewExamParams | undefined;
    EditExam: { examId: string };
    ExamScan: { examId: string };
    ExamReview: { examId: string; scan: SheetScan };
    ExamResult: { examId: string; studentId: string };
  }
}

export const examsFeature: Feature = {
  screens: {
    Exams: ExamsScreen,
    Exam: ExamScreen,
    NewExam: NewExamScreen,
    EditExam: EditExamScreen,
    ExamScan: ExamScanScreen,
    ExamReview: ExamReviewScreen,
    ExamResult: ExamResultScreen,
  },
  modules: [
    {
      route: 'Exams',
      titleKey: 'exams.title',
      icon: ScanLine,
      isPermitted: requireAny('teach', 'read_grades'),
      group: 'teaching',
      quickAction: { homes: ['today'], order: 10, titleKey: 'exams.quickAction' },
    },
  ],
};
