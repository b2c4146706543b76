import Users from 'lucide-react-native/icons/users';

import { MoveStudentScreen, WithdrawStudentScreen } from '../../screens/students/EnrolmentScreens';
import type { ProfileSectionProps } from '../../screens/students/profile/section';
import {
  AddStudentScreen,
  EditStudentScreen,
  GuardianFormScreen,
} from '../../screens/students/StudentFormScreens';
import { StudentListScreen } from '../../screens/students/StudentListScreen';
import { StudentProfileScreen } from '../../screens/students/StudentProfileScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Students: undefined;
    StudentProfile: { studentId: string };
    AddStudent: undefined;
    EditStudent: ProfileSectionProps;
    GuardianForm: ProfileSectionProps;
    MoveStudent: ProfileSectionProps;
    WithdrawStudent: ProfileSectionProps;
  }
}

export const studentsFeature: Feature = {
  screens: {
    Students: StudentListScreen,
    StudentProfile: StudentProfileScreen,
    AddStudent: AddStudentScreen,
    EditStudent: EditStudentScreen,
    GuardianForm: GuardianFormScreen,
    MoveStudent: MoveStudentScreen,
    WithdrawStudent: WithdrawStudentScreen,
  },
  modules: [
    {
      route: 'Students',
      titleKey: 'students.title',
      icon: Users,
      isPermitted: requireAny('read_students', 'teach'),
      group: 'students',
      tab: 'students',
      quickAction: { homes: ['today'], order: 60 },
    },
  ],
};
