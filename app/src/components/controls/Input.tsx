import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useDirection } from '../../i18n';
import { colors, fontFamilies, textVariants, useTheme } from '../../theme';
import { Icon, type IconComponent } from '../content/Icon';
import { MAX_FONT_SCALE } from '../content/Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Keeps emails, passwords and numbers in left-to-right order in Arabic. */
  isLtr?: boolean;
}

export const INPUT_FRAME_CLASS_NAME =
  'min-h-[52px] flex-row items-center gap-3 rounded-button border bg-card';

/** The bare text box. Forms use TextField, which adds the label, error and form state. */
export function Input({
  icon,
  trailing,
  isInvalid,
  isLtr,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps) {
  const direction = useDirection();
  const { accent } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? accent : colors.line;

  return (
    <View
      className={`${INPUT_FRAME_CLASS_NAME} ps-4 ${trailing ? 'pe-1' : 'pe-4'}`}
      style={{ borderColor: isInvalid ? colors.danger : validBorderColor }}
    >
      {icon && <Icon icon={icon} tone="muted" />}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={colors.placeholder}
        selectionColor={accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: props.multiline ? 112 : 50,
            paddingHorizontal: 0,
            paddingVertical: props.multiline ? 12 : 0,
            // The frame shows focus, so the input draws no outline of its own.
            outlineStyle: 'solid',
            outlineWidth: 0,
            color: colors.foreground,
            fontFamily: fontFamilies.regular,
            fontSize: textVariants.body.fontSize,
            // Unlike Text, TextInput does not swap "left" and "right" in right-to-left layouts.
            textAlign: direction === 'rtl' ? 'right' : 'left',
            textAlignVertical: props.multiline ? 'top' : 'center',
            writingDirection: isLtr ? 'ltr' : direction,
          },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}
