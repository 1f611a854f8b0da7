import Ambulance from 'lucide-react-native/icons/ambulance';
import Headset from 'lucide-react-native/icons/headset';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../common/confirm-sheet';
import { IconTile } from '../ui/icon';
import { Text } from '../ui/text';

const TERMS = [
  { name: 'agent', icon: Headset },
  { name: 'responders', icon: Ambulance },
  { name: 'withdrawal', icon: Pencil },
] as const;

interface ConsentSheetProps {
  onConsent(): void;
  onClose(): void;
}

export function ConsentSheet({ onConsent, onClose }: ConsentSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('medicalId.consent.title')}
      message={t('medicalId.consent.message')}
      confirmLabel={t('medicalId.consent.confirm')}
      onConfirm={onConsent}
      onClose={onClose}
    >
      {TERMS.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <Text variant="caption" className="flex-1">
            {t(`medicalId.consent.terms.${name}`)}
          </Text>
        </View>
      ))}
    </ConfirmSheet>
  );
}
