import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EMPTY_CONTACT,
  MAX_CONTACT_COUNT,
  type MedicalIdFormValues,
} from '@/lib/validation/medical-id';

import { FormField } from '../common/form-field';
import { SectionTitle } from '../common/list';
import { Button, IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

interface ContactCardProps {
  index: number;
  isNew: boolean;
  onMoveUp(): void;
  onRemove(): void;
}

function ContactCard({ index, isNew, onMoveUp, onRemove }: ContactCardProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<MedicalIdFormValues>();
  const order = index + 1;
  return (
    <Card className="gap-4 pt-1">
      <View className="-mb-3 -mr-3 flex-row items-center">
        <Text role="heading" weight="bold" className="flex-1">
          {t('medicalId.contacts.title', { order })}
        </Text>
        {index > 0 ? (
          <IconButton
            icon={ArrowUp}
            label={t('medicalId.contacts.moveUp', { order })}
            onPress={onMoveUp}
          />
        ) : null}
        <IconButton
          icon={Trash}
          label={t('medicalId.contacts.remove', { order })}
          onPress={onRemove}
        />
      </View>
      <FormField
        control={control}
        name={`contacts.${index}.name`}
        label={t('medicalId.contacts.name')}
        aria-label={t('medicalId.contacts.nameOf', { order })}
        autoFocus={isNew}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`contacts.${index}.relation`)}
      />
      <FormField
        control={control}
        name={`contacts.${index}.relation`}
        label={t('medicalId.contacts.relation')}
        aria-label={t('medicalId.contacts.relationOf', { order })}
        placeholder={t('medicalId.form.placeholders.relation')}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`contacts.${index}.phone`)}
      />
      <FormField
        control={control}
        name={`contacts.${index}.phone`}
        label={t('medicalId.contacts.phone')}
        aria-label={t('medicalId.contacts.phoneOf', { order })}
        placeholder={t('auth.phone.placeholder')}
        keyboardType="phone-pad"
        autoComplete="off"
        maxLength={40}
        returnKeyType="done"
      />
    </Card>
  );
}

export function ContactsSection(): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray<MedicalIdFormValues>({ name: 'contacts' });
  return (
    <View className="gap-2">
      <SectionTitle
        title={t('medicalId.fields.contacts')}
        detail={t('medicalId.contacts.total', { total: fields.length, limit: MAX_CONTACT_COUNT })}
      />
      <Text variant="caption" color="muted">
        {t('medicalId.contacts.hint')}
      </Text>
      {fields.map(({ id, name }, index) => (
        <ContactCard
          key={id}
          index={index}
          isNew={name === ''}
          onMoveUp={() => swap(index, index - 1)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_CONTACT_COUNT ? (
        <Button
          label={t('medicalId.contacts.add')}
          icon={Plus}
          variant="secondary"
          onPress={() => append(EMPTY_CONTACT)}
        />
      ) : null}
    </View>
  );
}
