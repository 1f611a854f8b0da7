import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRestorePurchase } from '@/hooks/use-billing';

import { Banner, ErrorBanner } from '../common/banner';
import { Button } from '../ui/button';

export function RestorePurchase(): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, data: hasActivePlan, error } = useRestorePurchase();
  return (
    <View className="gap-2">
      {isSuccess ? (
        <Banner
          tone={hasActivePlan ? 'primary' : 'warning'}
          icon={hasActivePlan ? CircleCheck : Info}
          message={t(hasActivePlan ? 'plan.restore.upToDate' : 'plan.restore.notFound')}
        />
      ) : null}
      <ErrorBanner error={error} />
      <Button
        label={t('plan.restore.action')}
        variant="link"
        size="small"
        isLoading={isPending}
        onPress={mutate}
      />
    </View>
  );
}
