import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { SectionTitle } from '@/components/common/list';
import { Text } from '@/components/ui/text';

interface ControlGroupProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function ControlGroup({ title, detail, children }: ControlGroupProps): ReactNode {
  return (
    <View className="gap-2">
      <SectionTitle title={title} detail={detail} />
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}

interface ControlProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function Control({ label, isSelected, onPress }: ControlProps): ReactNode {
  const colorClasses = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`min-h-12 justify-center rounded-control border px-3 active:opacity-70 ${colorClasses}`}
    >
      <Text variant="caption" weight="medium" color={isSelected ? 'on-primary' : 'foreground'}>
        {label}
      </Text>
    </Pressable>
  );
}

interface ValueControlsProps<State, Key extends keyof State> {
  title: string;
  store: StoreApi<State>;
  name: Key;
  valuesByLabel: Record<string, State[Key]>;
}

/** One control for each value that the field `name` of `store` can take. */
export function ValueControls<State, Key extends keyof State>({
  title,
  store,
  name,
  valuesByLabel,
}: ValueControlsProps<State, Key>): ReactNode {
  const currentJson = useStore(store, (state) => JSON.stringify(state[name]));
  return (
    <ControlGroup title={title}>
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <Control
          key={label}
          label={label}
          isSelected={JSON.stringify(value) === currentJson}
          onPress={() => store.setState((state) => ({ ...state, [name]: value }))}
        />
      ))}
    </ControlGroup>
  );
}
