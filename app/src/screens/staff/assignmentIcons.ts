import BookOpen from 'lucide-react-native/icons/book-open';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import DoorOpen from 'lucide-react-native/icons/door-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';

export const ASSIGNMENT_ICONS = {
  teach: BookOpen,
  student_affairs: GraduationCap,
  staff_affairs: BriefcaseBusiness,
  gate: DoorOpen,
  activities: Trophy,
  plan: Target,
};
