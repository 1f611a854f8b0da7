import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { ErrorBanner } from './banner';

interface ConfirmSheetProps {
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The request that onConfirm starts. */
  mutation?: { isPending: boolean; error: unknown };
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, message, confirmLabel, isDestructive, mutation, onConfirm, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      {props.children}
      <ErrorBanner error={mutation?.error} />
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'emergency' : 'primary'}
          isLoading={mutation?.isPending}
          onPress={onConfirm}
        />
        <Button
          label={props.cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
