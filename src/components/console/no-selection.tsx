import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/empty-state';
import { Card } from '../ui/card';

export function NoSelection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="my-4 mr-4 flex-1">
      <EmptyState
        icon={Headset}
        tone="muted"
        title={t('console.noSelection.title')}
        message={t('console.noSelection.message')}
      />
    </Card>
  );
}
