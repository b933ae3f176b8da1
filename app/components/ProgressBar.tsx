import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface ProgressBarProps {
  /** From 0 to 1. Anything else, such as a share of nothing, is held within that. */
  share: number;
  /** For screen readers. */
  label: string;
  tone?: Tone;
}

export const ProgressBar = memo(function ProgressBar({ share, label, tone = 'blue' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  const { accent } = usePalette().tones[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: accent }} />
    </View>
  );
});
