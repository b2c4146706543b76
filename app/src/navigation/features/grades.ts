import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import {
  AssessmentFormScreen,
  type AssessmentFormParams,
} from '../../screens/grades/AssessmentFormScreen';
import { CopyAssessmentScreen } from '../../screens/grades/CopyAssessmentScreen';
import { GradebookScreen } from '../../screens/grades/GradebookScreen';
import { ScoreSyncTask } from '../../screens/grades/ScoreSyncTask';
import {
  HomeworkCheckScreen,
  type HomeworkCheckParams,
} from '../../screens/homework/HomeworkCheckScreen';
import { HomeworkScreen } from '../../screens/homework/HomeworkScreen';
import type { Assessment } from '../../services/grades/grid';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Gradebook: undefined;
    AssessmentForm: AssessmentFormParams;
    CopyAssessment: { assessment: Assessment };
    Homework: undefined;
    HomeworkCheck: HomeworkCheckParams;
  }
}

export const gradesFeature: Feature = {
  screens: {
    Gradebook: GradebookScreen,
    AssessmentForm: AssessmentFormScreen,
    CopyAssessment: CopyAssessmentScreen,
    Homework: HomeworkScreen,
    HomeworkCheck: HomeworkCheckScreen,
  },
  modules: [
    {
      route: 'Gradebook',
      titleKey: 'grades.title',
      icon: NotebookPen,
      isPermitted: requireAny('teach', 'read_grades'),
      group: 'teaching',
      tab: 'grades',
    },
    {
      route: 'Homework',
      titleKey: 'homework.title',
      icon: BookOpenCheck,
      isPermitted: requireAny('teach', 'read_grades'),
      group: 'teaching',
      quickAction: { homes: ['today'], order: 20, titleKey: 'grades.kinds.homework' },
    },
  ],
  SessionTask: ScoreSyncTask,
};
