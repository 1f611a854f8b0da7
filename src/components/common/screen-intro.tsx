import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/text';

interface ScreenIntroProps {
  /** An IconTile or the BrandMark. */
  leading: ReactNode;
  title: string;
  message: string;
}

export function ScreenIntro({ leading, title, message }: ScreenIntroProps): ReactNode {
  return (
    <View aria-live="polite" className="gap-2">
      {leading}
      <Text role="heading" variant="title" className="mt-2">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
