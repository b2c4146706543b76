import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { colors } from '../../theme';

interface MarkButtonProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  selectedColor: string;
  disabled: boolean;
  onPress: () => void;
  className: string;
  children: ReactNode;
}

/**
 * A row has eight of these, so they avoid Touchable's animation state. A read-only row also keeps
 * its selected mark at full strength.
 */
export function MarkButton({
  label,
  isSelected,
  selectedColor,
  className,
  ...props
}: MarkButtonProps) {
  const [isPressed, setIsPressed] = useState(false);
  const restingOpacity = props.disabled && !isSelected ? 0.3 : 1;
  return (
    <Pressable
      {...props}
      aria-label={label}
      aria-checked={isSelected}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      className={`min-h-11 items-center justify-center rounded-control ${className}`}
      style={{
        backgroundColor: isSelected ? selectedColor : colors.transparent,
        opacity: isPressed ? 0.6 : restingOpacity,
      }}
    />
  );
}
