import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; count?: number; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-xl bg-grey-tint p-0.5">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            className={`flex-1 flex-row items-center justify-center gap-1.5 rounded-[10px] px-2 py-1 ${selected ? 'bg-blue-solid' : 'bg-grey-tint'}`}
          >
            <Text
              variant="label"
              weight="semibold"
              color={selected ? 'onSolid' : 'body'}
              className="shrink text-center"
            >
              {option.label}
            </Text>
            {Boolean(option.count) && (
              <View className="min-w-5 items-center rounded-full bg-card px-1.5 py-0.5">
                <Text variant="caption" weight="semibold" color="blue">
                  {option.count}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
