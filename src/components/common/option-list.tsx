import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../ui/icon';
import { ListGroup, ListRow } from './list';

interface OptionListProps<Value> {
  label: string;
  options: { value: Value; title: string; subtitle?: string }[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

/** A radio group, usually inside a Sheet. */
export function OptionList<Value>(props: OptionListProps<Value>): ReactNode {
  const { label, options, selectedValue, onSelect } = props;
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map(({ value, title, subtitle }) => (
          <Pressable
            key={title}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            className="active:opacity-70"
          >
            <ListRow
              title={title}
              subtitle={subtitle}
              trailing={
                value === selectedValue ? (
                  <Icon icon={CircleCheck} color="primary" size={24} />
                ) : (
                  <Icon icon={Circle} color="outline" size={24} />
                )
              }
            />
          </Pressable>
        ))}
      </ListGroup>
    </View>
  );
}
