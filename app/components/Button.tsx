import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import type { IconName } from '../theme/icons';
import type { Palette, Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { inkOf, Text, type Ink } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'solid' | 'tinted' | 'plain';

interface ButtonBase extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  tone?: Tone;
  /** One solid button a screen; tinted for the others; plain for a link. */
  variant?: Variant;
}

function paint({ tones }: Palette, tone: Tone, variant: Variant): { fill: string; ink: Ink } {
  if (variant === 'solid') return { fill: tones[tone].solid, ink: 'onSolid' };
  return { fill: variant === 'tinted' ? tones[tone].tint : 'transparent', ink: tone === 'grey' ? 'body' : tone };
}

interface ButtonProps extends ButtonBase {
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  compact?: boolean;
}

// Paper's button cuts its label off after one line, which German and large type do not survive.
export function Button(props: ButtonProps): ReactElement {
  const { label, icon, tone = 'blue', variant = 'solid', busy, compact, disabled, className = '', ...rest } = props;
  const palette = usePalette();
  const { fill, ink } = paint(palette, tone, variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-xl ${compact ? 'px-3 py-2' : 'px-4 py-3.5'} ${className}`}
      style={{ backgroundColor: fill }}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator size={18} color={inkOf(palette, ink)} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} weight="semibold" color={ink} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button. Its `label` is for screen readers. */
export function IconButton(props: ButtonBase & { icon: IconName }): ReactElement {
  const { label, icon, tone = 'grey', variant = 'tinted', className = '', ...rest } = props;
  const { fill, ink } = paint(usePalette(), tone, variant);
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
      style={{ backgroundColor: fill }}
      {...rest}
    >
      <Icon name={icon} size={22} color={ink} />
    </Touchable>
  );
}
