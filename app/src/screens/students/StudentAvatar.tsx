import { Avatar } from '../../components';
import { useMediaImage } from '../../hooks/media';
import type { Student } from '../../hooks/students';

interface StudentAvatarProps {
  student: Pick<Student, 'full_name' | 'photo_key'>;
  size?: number;
  isSquare?: boolean;
}

/** The student's photo, or their initial while there is none to show. */
export function StudentAvatar({ student, ...avatarProps }: StudentAvatarProps) {
  const { source, onError } = useMediaImage(student.photo_key);
  return <Avatar name={student.full_name} image={source} onImageError={onError} {...avatarProps} />;
}
