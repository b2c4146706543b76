import { Avatar } from '../../components';
import { useMediaImage } from '../../hooks/media';
import type { Student } from '../../hooks/students';

interface StudentAvatarProps {
  student: Pick<Student, 'full_name' | 'photo_key'>;
  size?: number;
}

/** The student's photo, or their initial while there is none to show. */
export function StudentAvatar({ student, size }: StudentAvatarProps) {
  const { source, onError } = useMediaImage(student.photo_key);
  return <Avatar name={student.full_name} image={source} onImageError={onError} size={size} />;
}
