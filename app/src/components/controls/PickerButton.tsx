import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from './IconButton';
import { INPUT_FRAME_CLASS_NAME } from './Input';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  /** Read by screen readers before the value. */
  label: string;
  valueText?: string;
  placeholder?: string;
  icon?: IconComponent;
  isInvalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like an input, shows the current choice and opens a sheet or picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  disabled,
  onPress,
  onClear,
}: PickerButtonProps) {
  const { t } = useTranslation();
  const isClearable = onClear && Boolean(valueText) && !disabled;

  return (
    <View className={`${INPUT_FRAME_CLASS_NAME} ${isInvalid ? 'border-danger' : 'border-line'}`}>
      <Touchable
        aria-label={valueText ? `${label}: ${valueText}` : label}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className="min-h-[50px] flex-1 flex-row items-center gap-3 px-4 py-2"
      >
        {icon && <Icon icon={icon} tone="muted" />}
        <Text tone={valueText ? 'foreground' : 'muted'} numberOfLines={3} className="flex-1">
          {valueText || (placeholder ?? t('common.actions.choose'))}
        </Text>
        {!isClearable && <Icon icon={ChevronDown} tone="muted" size={18} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon={X}
          variant="plain"
          label={`${t('common.actions.clear')}: ${label}`}
          onPress={onClear}
        />
      )}
    </View>
  );
}
