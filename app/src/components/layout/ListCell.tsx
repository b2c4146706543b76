import { createContext, useContext, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

export const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/**
 * Drops a layout event that arrives after the list has shrunk past its cell, as it does while
 * the user types a search. FlashList 2.0 throws on such an event.
 */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const itemCountRef = useContext(ItemCountContext);

  return (
    <View {...props} onLayout={(event) => index < itemCountRef.current && onLayout?.(event)} />
  );
}
