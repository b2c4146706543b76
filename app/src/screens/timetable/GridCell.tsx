import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { applyAlpha, colors } from '../../theme';

const CELL_CLASS_NAME = 'min-h-[68px] flex-1 justify-center rounded-control border-[1.5px]';
const LINE_PROPS = { align: 'center', numberOfLines: 1 } as const;

export function EmptyCell() {
  return <View className={`${CELL_CLASS_NAME} border-transparent bg-foreground/[0.03]`} />;
}

interface PressableCellProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

/** An empty slot that can be filled. */
export function AddCell({ label, onPress }: PressableCellProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`${CELL_CLASS_NAME} items-center border-dashed border-line`}
    >
      <Icon icon={Plus} tone="muted" size={18} />
    </Touchable>
  );
}

interface GridCellProps extends PressableCellProps {
  title: string;
  /** Sets the title smaller, on up to two lines. */
  isTitleLong: boolean;
  subtitle: string;
  note?: string | null;
  color: string;
  /** Replaces `color` with the warning colour and a dashed border. */
  isFlagged: boolean;
  borderColor?: string;
}

export function GridCell(props: GridCellProps) {
  const { label, title, isTitleLong, subtitle, note, isFlagged, borderColor, onPress } = props;
  const color = isFlagged ? colors.warning : props.color;

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={CELL_CLASS_NAME}
      style={{
        backgroundColor: applyAlpha(color, 0.14),
        borderColor: borderColor ?? (isFlagged ? color : colors.transparent),
        borderStyle: isFlagged ? 'dashed' : 'solid',
      }}
    >
      <Text
        {...LINE_PROPS}
        variant={isTitleLong ? 'micro' : 'label'}
        weight="bold"
        numberOfLines={isTitleLong ? 2 : 1}
        style={{ color }}
      >
        {title}
      </Text>
      <Text {...LINE_PROPS} variant="micro">
        {subtitle}
      </Text>
      <Text {...LINE_PROPS} variant="micro" tone="muted">
        {note}
      </Text>
    </Touchable>
  );
}
