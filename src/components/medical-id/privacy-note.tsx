import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function PrivacyNote({ message }: { message: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon icon={Lock} color="muted" size={16} />
      </View>
      <Text variant="caption" color="muted" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
