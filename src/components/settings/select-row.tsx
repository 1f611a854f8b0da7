import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';

import { ListRow } from '../common/list';
import { OptionList } from '../common/option-list';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface SelectRowProps<Value> {
  icon: LucideIcon;
  title: string;
  /** Shown above the options. */
  explanation?: string;
  options: { value: Value; title: string; subtitle?: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A row that names the selected option and opens all options in a sheet. */
export function SelectRow<Value>(props: SelectRowProps<Value>): ReactNode {
  const { icon, title, explanation, options, selectedValue, onSelect } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(value: Value): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(({ value }) => value === selectedValue)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {explanation ? <Text color="muted">{explanation}</Text> : null}
          <OptionList
            label={title}
            options={options}
            selectedValue={selectedValue}
            onSelect={selectOption}
          />
        </Sheet>
      ) : null}
    </>
  );
}
