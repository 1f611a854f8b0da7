import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';
import type { SettingsState } from '@/stores/settings';

import { ListGroup, ListRow } from '../common/list';
import { SelectRow } from './select-row';

const APPEARANCES: SettingsState['appearance'][] = ['system', 'light', 'dark'];

export function AppSection(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices().stores;
  const appearance = useStoreState('settings', (state) => state.appearance);
  return (
    <ListGroup title={t('settings.sections.app')}>
      <SelectRow
        icon={SunMoon}
        title={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({
          value,
          title: t(`settings.appearance.options.${value}`),
        }))}
        selectedValue={appearance}
        onSelect={(value) => settings.setState({ appearance: value })}
      />
      <ListRow
        icon={ScrollText}
        title={t('settings.licenses.title')}
        subtitle={t('settings.licenses.subtitle')}
        onPress={() => router.push('/settings/licenses')}
      />
    </ListGroup>
  );
}
