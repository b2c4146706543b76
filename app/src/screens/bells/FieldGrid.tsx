import { Children, isValidElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { TimeField, type FieldProps } from '../../components';

/** Omits the clock icon, which would leave a narrow column too little room for the time. */
export function ShortTimeField<Values extends FieldValues>(props: FieldProps<Values>) {
  return <TimeField {...props} icon={undefined} />;
}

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
