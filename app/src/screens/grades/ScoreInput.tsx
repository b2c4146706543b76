import { useTranslation } from 'react-i18next';

import { FieldFrame, Input, Text } from '../../components';
import { fontFamilies, textVariants } from '../../theme';
import { useFormat } from '../../utils';

interface ScoreInputProps {
  label: string;
  text: string;
  maxScore: number | null;
  placeholder?: string;
  errorMessage?: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** Keeps the keyboard open after a submit. */
export function ScoreInput({ label, text, maxScore, errorMessage, ...props }: ScoreInputProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <Input
        aria-label={label}
        autoFocus
        isLtr
        inputMode="decimal"
        submitBehavior="submit"
        blurOnSubmit={false}
        maxLength={8}
        value={text}
        placeholder={props.placeholder}
        isInvalid={Boolean(errorMessage)}
        onChangeText={props.onChange}
        onSubmitEditing={props.onSubmit}
        style={{ fontFamily: fontFamilies.bold, fontSize: textVariants.title.fontSize }}
        trailing={
          <Text tone="muted" className="pe-3">
            {t('common.ofTotal', { total: formatNumber(maxScore ?? 0) })}
          </Text>
        }
      />
    </FieldFrame>
  );
}
