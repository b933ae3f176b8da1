import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

interface StepperProps {
  label: string;
  caption?: string;
  previousLabel: string;
  nextLabel: string;
  /** Left out, its arrow is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
}

export function Stepper({ label, caption, previousLabel, nextLabel, onPrevious, onNext }: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton
        icon="chevron-back"
        variant="plain"
        tone="blue"
        label={previousLabel}
        onPress={onPrevious}
        disabled={!onPrevious}
      />
      <View className="shrink items-center" aria-live="polite">
        <Text variant="strong" className="text-center">
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" className="text-center">
            {caption}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        tone="blue"
        label={nextLabel}
        onPress={onNext}
        disabled={!onNext}
      />
    </View>
  );
}
