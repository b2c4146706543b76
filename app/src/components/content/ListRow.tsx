import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'testID'
> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Content at the row's end, such as a Chip. A pressable row without it shows a chevron. */
  trailing?: ReactNode;
  /** A control at the row's end, kept outside the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-[60px] flex-1 flex-row items-center gap-3 py-2.5';

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  ...props
}: ListRowProps) {
  const hasChevron = onPress && !trailing && !action;
  const content = (
    <>
      {leading}
      {/* Trailing content that leaves the text less than its basis wraps below it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="grow basis-1/2">
          <Text variant="label" numberOfLines={4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={5}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View className="max-w-full items-end">{trailing}</View> : null}
      </View>
      {hasChevron && <Icon icon={ChevronRight} tone="muted" size={18} mirrored />}
    </>
  );

  return (
    <View className="flex-row items-center gap-3">
      {onPress ? (
        <Touchable {...props} onPress={() => onPress()} className={ROW_CLASS_NAME}>
          {content}
        </Touchable>
      ) : (
        <View testID={props.testID} className={ROW_CLASS_NAME}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}
