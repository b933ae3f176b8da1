import type { ReactElement } from 'react';
import { Icon, Text, Touchable } from '../../../components';
import type { IconName } from '../../../theme/icons';

interface FieldButtonProps {
  label: string;
  value: string;
  placeholder: string;
  icon: IconName;
  testID: string;
  onPress: () => void;
}

/** Fills a `Field` whose value is chosen in a sheet. */
export function FieldButton({ label, value, placeholder, icon, ...button }: FieldButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${value || placeholder}`}
      className="flex-1 flex-row items-center gap-2 px-3 py-3"
      {...button}
    >
      <Text color={value ? 'text' : 'muted'} numberOfLines={2} className="min-w-0 flex-1">
        {value || placeholder}
      </Text>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}
