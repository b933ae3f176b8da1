import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { announce } from '../platform/announce';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown under the box while there is no error. */
  hint?: string;
  error?: string;
  className?: string;
}

/** The label, inset box and message that every input shares. Its children lie in a row inside the box. */
export function Field(props: FieldProps & { focused?: boolean; children: ReactNode }): ReactElement {
  const { label, hint, error, focused, className = '', children } = props;
  const restingBorder = focused ? 'border-blue-accent' : 'border-border';
  useEffect(() => announce(error), [error]);
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      <View
        className={`min-h-12 flex-row items-center rounded-lg border bg-inset ${error ? 'border-red-accent' : restingBorder}`}
      >
        {children}
      </View>
      {error ? (
        <Text variant="secondary" color="red" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
