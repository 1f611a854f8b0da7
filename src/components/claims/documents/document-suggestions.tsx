import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';

const SUGGESTIONS = [
  { name: 'id', icon: IdCard },
  { name: 'policeReport', icon: Siren },
  { name: 'medicalRecords', icon: Stethoscope },
  { name: 'receipts', icon: ReceiptText },
] as const;

export function DocumentSuggestions(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <Text weight="semibold">{t('claims.documents.helpTitle')}</Text>
      <View role="list" className="flex-row flex-wrap gap-y-2">
        {SUGGESTIONS.map(({ name, icon }) => (
          <View key={name} role="listitem" className="min-w-[50%] flex-row items-center gap-2">
            <Icon icon={icon} color="primary" />
            <Text variant="caption">{t(`claims.documents.help.${name}`)}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('claims.documents.limits')}
      </Text>
    </Card>
  );
}
