import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, ListRow } from '../common/list';
import { Text } from '../ui/text';

const APPEARANCE_BY_CATEGORY = {
  profile: { icon: User, tone: 'error' },
  medicalId: { icon: HeartPulse, tone: 'error' },
  trips: { icon: Route, tone: 'error' },
  documents: { icon: Paperclip, tone: 'error' },
  incidents: { icon: Siren, tone: 'muted' },
  claims: { icon: FileText, tone: 'muted' },
} as const;

function CategoryRow({ category }: { category: keyof typeof APPEARANCE_BY_CATEGORY }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...APPEARANCE_BY_CATEGORY[category]}
      title={t(`settings.deletion.items.${category}.title`)}
      subtitle={t(`settings.deletion.items.${category}.subtitle`)}
    />
  );
}

/** Lists what account deletion removes and what it keeps. */
export function DeletionSummary(): ReactNode {
  const { t } = useTranslation();
  return (
    // Focusable, so that a keyboard can scroll a screen that has no other control in its content.
    <View tabIndex={0} className="gap-4">
      <ListGroup title={t('settings.deletion.removedTitle')}>
        <CategoryRow category="profile" />
        <CategoryRow category="medicalId" />
        <CategoryRow category="trips" />
        <CategoryRow category="documents" />
      </ListGroup>
      <View className="gap-2">
        <ListGroup title={t('settings.deletion.keptTitle')}>
          <CategoryRow category="incidents" />
          <CategoryRow category="claims" />
        </ListGroup>
        <Text variant="caption" color="muted">
          {t('settings.deletion.keptNote')}
        </Text>
      </View>
    </View>
  );
}
