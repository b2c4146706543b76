import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../content/Text';

interface FieldLabelProps {
  label: string;
  hint?: string;
  /** Marks the label as optional; the schema decides what is valid. */
  isOptional?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends FieldLabelProps {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  disabled?: boolean;
}

interface FieldFrameProps extends FieldLabelProps {
  errorMessage?: string;
  children: ReactNode;
}

/** A field's label above its control, and its error or hint below. */
export function FieldFrame({ label, hint, isOptional, errorMessage, children }: FieldFrameProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
