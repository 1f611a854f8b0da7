import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/icon';

export function BrandMark(): ReactNode {
  return (
    <View className="h-14 w-14 items-center justify-center rounded-2xl bg-brand">
      <Icon icon={ShieldPlus} color="brand-accent" size={32} />
    </View>
  );
}
