import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, Switch } from 'react-native-paper';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';
import { Card } from './Card';
import { Icon, IconCircle } from './Icon';
import { Inert } from './Inert';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Rows in one card, with hairlines between them and an optional caption above. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="secondary" weight="semibold" role="heading" aria-level={2} className="px-1">
          {title}
        </Text>
      ) : null}
      <Card padded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface RowFaceProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowFace({ title, subtitle, icon, tone = 'grey' }: RowFaceProps): ReactElement {
  return (
    <>
      {icon && <IconCircle icon={icon} tone={tone} size={32} />}
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
    </>
  );
}

const ROW = 'flex-row items-center gap-3';
const ROW_PADDING = 'px-4 py-3.5';

interface RowProps extends RowFaceProps {
  /** Muted text at the right. */
  value?: string;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function Row({ value, trailing, onPress, testID, ...face }: RowProps): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame className={`${ROW} ${ROW_PADDING}`} testID={testID} {...(onPress && { onPress })}>
      <RowFace {...face} />
      {value ? (
        <Text variant="secondary" className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" />)}
    </Frame>
  );
}

interface SwitchRowProps extends RowFaceProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** False inside a card that has its own padding. */
  padded?: boolean;
  testID?: string;
}

export function SwitchRow({ value, onChange, disabled, padded = true, testID, ...face }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      testID={testID}
      onPress={() => onChange(!value)}
      className={`${ROW} ${padded ? ROW_PADDING : ''}`}
    >
      <RowFace {...face} />
      <Inert>
        <Switch value={value} />
      </Inert>
    </Touchable>
  );
}
