import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPhone } from '@/lib/phone';
import type { Tone } from '@/lib/theme';
import type { Schemas } from '@/models';

import { Badge } from '../ui/badge';
import { IconButton } from '../ui/button';
import { IconTile } from '../ui/icon';
import { Text, type TextProps } from '../ui/text';

interface DetailProps {
  label: string;
  isEmpty: boolean;
  children: ReactNode;
}

/** An empty field is unknown, so it never reads "None": a responder would act on that. */
function Detail({ label, isEmpty, children }: DetailProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {isEmpty ? <Text weight="medium">{t('medicalId.card.notProvided')}</Text> : children}
    </View>
  );
}

interface TextDetailProps extends Pick<TextProps, 'weight'> {
  label: string;
  text: string;
}

export function TextDetail({ label, text, weight }: TextDetailProps): ReactNode {
  return (
    <Detail label={label} isEmpty={text === ''}>
      <Text weight={weight} selectable>
        {text}
      </Text>
    </Detail>
  );
}

interface ListDetailProps {
  label: string;
  entries: string[];
  tone?: Tone;
}

export function ListDetail({ label, entries, tone }: ListDetailProps): ReactNode {
  return (
    <Detail label={label} isEmpty={entries.length === 0}>
      <View className="flex-row flex-wrap gap-1.5">
        {entries.map((entry) => (
          <Badge key={entry} label={entry} tone={tone} />
        ))}
      </View>
    </Detail>
  );
}

interface ContactsDetailProps {
  contacts: Schemas['EmergencyContacts'];
  onCallContact?(phone: string): void;
}

export function ContactsDetail({ contacts, onCallContact }: ContactsDetailProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Detail label={t('medicalId.fields.contacts')} isEmpty={contacts.length === 0}>
      {contacts.map(({ name, phone, relation }, index) => (
        <View key={index} className="min-h-14 flex-row items-center gap-3">
          <IconTile icon={User} />
          <View className="flex-1">
            <Text weight="semibold">{name}</Text>
            <Text variant="caption" color="muted" selectable>
              {[relation, formatPhone(phone)].filter(Boolean).join(' · ')}
            </Text>
          </View>
          {onCallContact ? (
            <IconButton
              icon={Phone}
              label={t('medicalId.card.callContact', { name })}
              color="primary"
              onPress={() => onCallContact(phone)}
              className="-mr-2"
            />
          ) : null}
        </View>
      ))}
    </Detail>
  );
}
