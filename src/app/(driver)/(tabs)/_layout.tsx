import { Tabs } from 'expo-router/js-tabs';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { usePalette } from '@/hooks/use-theme';
import { FONT_FAMILIES } from '@/lib/theme';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'index', icon: House, titleKey: 'common.tabs.home' },
  { name: 'trips', icon: Route, titleKey: 'common.tabs.trips' },
  { name: 'medical-id', icon: HeartPulse, titleKey: 'common.tabs.medicalId' },
  { name: 'plan', icon: ShieldCheck, titleKey: 'common.tabs.plan' },
] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semibold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
      }}
    >
      {TABS.map(({ name, icon, titleKey }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} color={focused ? 'primary' : 'muted'} size={24} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
