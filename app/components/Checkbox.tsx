import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  /** Keeps the label for screen readers, where the text beside the box is a control of its own. */
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function Checkbox({ label, hideLabel, checked, onChange, ...props }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className={`flex-row items-center gap-2 ${hideLabel ? 'justify-center' : ''}`}
      {...props}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} color={checked ? 'blue' : 'muted'} />
      {!hideLabel && <Text className="shrink">{label}</Text>}
    </Touchable>
  );
}
