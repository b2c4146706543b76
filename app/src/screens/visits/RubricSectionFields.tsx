import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, ListCard, Text, TextField, Touchable, useConfirm } from '../../components';
import { getItemTitle } from '../../utils';
import { createRubricItem, itemSchema, MAX_ITEM_COUNT, type RubricControl } from './rubricForm';

const EMPTY_ITEM = { id: '', title: '', english_title: '' };

interface RemovableProps {
  control: RubricControl;
  /** Omit for the last section, or the last item of a section. */
  onRemove?: () => void;
}

interface TitleFieldsProps extends RemovableProps {
  name: `sections.${number}` | `sections.${number}.items.${number}`;
  kind: 'section' | 'item';
}

/** A title that expands to its fields in both languages. It stays expanded while invalid. */
function TitleFields({ control, name, kind, onRemove }: TitleFieldsProps) {
  const { t, i18n } = useTranslation();
  const confirm = useConfirm();
  // The watched value is undefined for one render after the last row of an array is removed.
  const value = useWatch({ control, name }) ?? EMPTY_ITEM;
  const [isOpen, setIsOpen] = useState(!value.title);
  const isValid = itemSchema.safeParse(value).success;
  const label = t(`visits.rubric.${kind}.remove`);

  async function confirmRemoval() {
    const message = getItemTitle(value, i18n.language);
    if (await confirm({ title: label, message, isDestructive: true })) onRemove?.();
  }

  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen || !isValid)}
        className="min-h-12 flex-row items-center gap-3 py-2.5"
      >
        <Text
          variant={kind === 'section' ? 'heading' : 'body'}
          tone={kind === 'section' ? 'accent' : 'foreground'}
          className="flex-1"
        >
          {getItemTitle(value, i18n.language) || t(`visits.rubric.${kind}.untitled`)}
        </Text>
        <Icon icon={isOpen ? ChevronUp : Pencil} tone="muted" size={18} />
      </Touchable>
      {isOpen && (
        <View className="gap-3 pb-3">
          <TextField control={control} name={`${name}.title`} label={t('common.labels.title')} />
          <TextField
            control={control}
            name={`${name}.english_title`}
            label={t('visits.rubric.englishTitle')}
            isOptional
            isLtr
          />
          {onRemove && (
            <Button
              variant="danger"
              size="small"
              icon={Trash}
              label={label}
              onPress={confirmRemoval}
            />
          )}
        </View>
      )}
    </View>
  );
}

export function RubricSectionFields({
  control,
  index,
  onRemove,
}: RemovableProps & { index: number }) {
  const { t } = useTranslation();
  const name = `sections.${index}` as const;
  const { fields, append, remove } = useFieldArray({ control, name: `${name}.items` });

  return (
    <ListCard>
      <TitleFields control={control} name={name} kind="section" onRemove={onRemove} />
      {fields.map((field, itemIndex) => (
        <TitleFields
          key={field.id}
          control={control}
          name={`${name}.items.${itemIndex}`}
          kind="item"
          onRemove={fields.length > 1 ? () => remove(itemIndex) : undefined}
        />
      ))}
      {fields.length < MAX_ITEM_COUNT && (
        <Button
          variant="link"
          icon={Plus}
          label={t('visits.rubric.item.add')}
          onPress={() => append(createRubricItem())}
        />
      )}
    </ListCard>
  );
}
