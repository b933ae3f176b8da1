import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { IconCircle } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** A button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone = 'grey', children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <IconCircle icon={icon} tone={tone} size={64} />
      <Text variant="heading" weight="medium" color="body" className="mt-2 text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="secondary" className="text-center">
          {hint}
        </Text>
      ) : null}
      {children ? <View className="mt-3 gap-2">{children}</View> : null}
    </View>
  );
}

export function Loading({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette().tones.blue;
  return (
    <View className="items-center gap-4 px-4 py-12">
      {/* Paper's spinner runs on a browser's main thread, also at the unseen end of a list. */}
      <ActivityIndicator
        accessible
        role="progressbar"
        size="large"
        color={accent}
        aria-label={message ?? t('common.loading')}
      />
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
