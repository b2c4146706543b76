import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** Groups a few rows in one card, with dividers. Use List when the row count is unbounded. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card padding="none" className="px-4">
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
}
