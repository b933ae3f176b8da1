import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text, Touchable } from '../../../components';

interface PillProps {
  label: string;
  /** Given, it makes the pill one of a row of tabs. */
  selected?: boolean;
  onPress: () => void;
  testID?: string;
}

export function Pill({ label, selected, ...props }: PillProps): ReactElement {
  const isTab = selected !== undefined;
  const resting = isTab ? 'bg-grey-tint' : 'bg-blue-tint';
  return (
    <Touchable role={isTab ? 'tab' : 'button'} aria-selected={selected} className="justify-center" {...props}>
      <View className={`items-center rounded-full px-3.5 py-2 ${selected ? 'bg-blue-solid' : resting}`}>
        <Text variant="label" weight="semibold" color={selected ? 'onSolid' : isTab ? 'body' : 'blue'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls to the edge of a parent with the usual padding, so that long labels and large type are never cut. */
export function PillRow(props: { label: string; role: 'tablist' | 'group'; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
    >
      <View role={props.role} aria-label={props.label} className="flex-row items-center gap-2 px-4">
        {props.children}
      </View>
    </ScrollView>
  );
}
