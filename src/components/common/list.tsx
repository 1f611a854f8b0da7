import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { Card, Divider } from '../ui/card';
import { Icon, IconTile } from '../ui/icon';
import { Text } from '../ui/text';

interface SectionTitleProps {
  title: string;
  detail?: string;
}

export function SectionTitle({ title, detail }: SectionTitleProps): ReactNode {
  return (
    <View className="flex-row justify-between gap-3">
      <Text role="heading" variant="caption" weight="semibold" color="muted" className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

interface ListGroupProps extends Partial<SectionTitleProps> {
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, detail, children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? <SectionTitle title={title} detail={detail} /> : null}
      <Card className="py-0">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown when there is no icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 py-3.5';

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, tone, leading, trailing, onPress } = props;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-70`}
    >
      {content}
      <Icon icon={ChevronRight} color="muted" />
    </Pressable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
