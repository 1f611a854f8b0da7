import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, Pressable, Switch } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

import { ListRow } from '../common/list';

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the touch target. A screen reader or keyboard focuses the switch itself. */
export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!isOn)}
      className="active:opacity-70"
    >
      <ListRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        trailing={
          <Switch
            accessibilityLabel={title}
            value={isOn}
            onValueChange={onChange}
            trackColor={{ false: palette.outline, true: palette.primary }}
            ios_backgroundColor={palette.outline}
            thumbColor={palette.white}
            // react-native-web applies thumbColor only while the switch is off.
            {...Platform.select({ web: { activeThumbColor: palette.white } })}
            // On iOS the switch defaults to alignSelf: 'flex-start'.
            style={{ alignSelf: 'center' }}
          />
        }
      />
    </Pressable>
  );
}
