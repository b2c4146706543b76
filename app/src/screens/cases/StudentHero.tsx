import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import type { Student } from '../../hooks/students';
import { StudentListRow } from '../students/StudentListRow';

interface StudentHeroProps {
  student: Student;
  title: string;
  children: ReactNode;
}

/** The leading card of an incident or case. The student's row opens their profile. */
export function StudentHero({ student, title, children }: StudentHeroProps) {
  const navigation = useNavigation();

  return (
    <Card variant="hero" padding="none" className="px-4 pb-4 pt-1">
      <StudentListRow
        student={student}
        onPress={() => navigation.navigate('StudentProfile', { studentId: student.id })}
      />
      <View className="gap-2 border-t border-line pt-3">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
      </View>
    </Card>
  );
}
