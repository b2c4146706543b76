import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays short fields out in two columns. */
export function FieldGrid({ children }: { children: ReactNode }) {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} className="w-1/2 p-1.5">
            {field}
          </View>
        ))}
    </View>
  );
}
