import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import type { Schemas } from '../../services/api/types';
import { StudentListRow } from '../students/StudentListRow';
import { CaseChips } from './CaseChips';

interface CaseCardProps {
  counsellingCase: Schemas['CaseSummary'];
  hideStudent?: boolean;
}

export function CaseCard({ counsellingCase, hideStudent }: CaseCardProps) {
  const navigation = useNavigation();

  return (
    <Card
      padding="none"
      className="px-4"
      onPress={() => navigation.navigate('CounsellingCase', { caseId: counsellingCase.id })}
    >
      {!hideStudent && (
        <View className="border-b border-line">
          <StudentListRow student={counsellingCase.student} />
        </View>
      )}
      <View className="gap-2 py-3">
        <Text variant="label">{counsellingCase.topic}</Text>
        <CaseChips counsellingCase={counsellingCase} />
      </View>
    </Card>
  );
}
