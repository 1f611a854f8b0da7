import type { ParseKeys } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/lib/theme';
import { type MedicalIdFormValues, medicalListSchema } from '@/lib/validation/medical-id';

import { IconButton } from '../ui/button';
import { Icon, TINT_CLASSES } from '../ui/icon';
import { Input } from '../ui/input';
import { Text } from '../ui/text';

interface ChipProps {
  entry: string;
  tone: Tone;
  onRemove(): void;
}

function Chip({ entry, tone, onRemove }: ChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('medicalId.form.removeEntry', { entry })}
      onPress={onRemove}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={`min-h-10 flex-row items-center gap-1.5 rounded-card px-3 py-1.5 ${TINT_CLASSES[tone]}`}
      >
        <Text
          variant="caption"
          weight="semibold"
          color={tone === 'muted' ? 'foreground' : tone}
          className="shrink"
        >
          {entry}
        </Text>
        <Icon icon={X} color={tone} size={16} />
      </View>
    </Pressable>
  );
}

interface ChipListFieldProps {
  name: 'allergies' | 'conditions' | 'medications';
  tone?: Tone;
}

export function ChipListField({ name, tone = 'muted' }: ChipListFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, trigger, setFocus } = useFormContext<MedicalIdFormValues>();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const { entries, draft } = value;

  function commitDraft(): void {
    const { data: nextEntries } = medicalListSchema.safeParse(value);
    if (nextEntries) {
      onChange({ entries: nextEntries, draft: '' });
    }
    void trigger(name);
  }

  return (
    <View className="gap-1">
      <Input
        ref={ref}
        label={t(`medicalId.fields.${name}`)}
        placeholder={t(`medicalId.form.placeholders.${entries.length > 0 ? 'nextEntry' : name}`)}
        error={fieldState.error && t(fieldState.error.message as ParseKeys)}
        value={draft}
        onChangeText={(text) => onChange({ entries, draft: text })}
        autoComplete="off"
        // Autocorrect would replace the name of a medicine with another word.
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior={draft ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={commitDraft}
        trailing={
          <IconButton
            icon={Plus}
            label={t(`medicalId.form.addEntry.${name}`)}
            color="primary"
            onPress={() => {
              commitDraft();
              setFocus(name);
            }}
          />
        }
      />
      {entries.length > 0 ? (
        <View className="-mb-1 flex-row flex-wrap gap-x-2">
          {entries.map((entry) => (
            <Chip
              key={entry}
              entry={entry}
              tone={tone}
              onRemove={() =>
                onChange({ entries: entries.filter((other) => other !== entry), draft })
              }
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}
