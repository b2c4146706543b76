import { View } from 'react-native';

import { Avatar, Text, type IconComponent } from '../../components';

export function FormIntro({ icon, message }: { icon: IconComponent; message: string }) {
  return (
    <View className="items-center gap-3 px-4 py-3">
      <Avatar icon={icon} size={72} />
      <Text tone="muted" align="center">
        {message}
      </Text>
    </View>
  );
}
