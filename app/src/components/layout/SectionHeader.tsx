import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../content/Text';
import { Button, type Action } from '../controls/Button';

interface SectionHeaderProps {
  title: string;
  action?: Action;
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: SectionHeaderProps) {
  return (
    <View className="-mb-2 min-h-11 flex-row items-center gap-3">
      <Text role="heading" variant="heading" weight="bold" className="flex-1">
        {title}
      </Text>
      {trailing}
      {action && <Button {...action} variant="link" />}
    </View>
  );
}
