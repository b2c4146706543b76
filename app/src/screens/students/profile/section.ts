import type { Schemas } from '../../../services/api/types';

export type ProfileSectionProps = {
  student: Schemas['StudentProfile'];
};
