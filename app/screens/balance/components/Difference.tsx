import type { ComponentProps, ReactElement } from 'react';
import { formatDifference, type Figures } from '../../../../domain';
import { Text } from '../../../components';
import { i18n } from '../../../locales';

const STANDINGS = {
  over: { tone: 'green', icon: 'arrow-up' },
  under: { tone: 'red', icon: 'arrow-down' },
  even: { tone: 'grey', icon: 'checkmark' },
} as const;

type Standing = (typeof STANDINGS)[keyof typeof STANDINGS] & { word: string };

/** How a difference is told apart: by a word and an arrow as well as by colour. */
export function standingOf(difference: number): Standing {
  const key = difference === 0 ? 'even' : difference > 0 ? 'over' : 'under';
  return { ...STANDINGS[key], word: i18n.t(`balance.standing.${key}`) };
}

/** For screen readers, which may skip a sign and read h:mm as a time of day. */
export function spokenDuration(seconds: number): string {
  const minutes = Math.round(Math.abs(seconds) / 60);
  const parts: string[] = [i18n.t('balance.spoken.hours', { count: Math.floor(minutes / 60) })];
  if (minutes % 60 > 0) parts.push(i18n.t('balance.spoken.minutes', { count: minutes % 60 }));
  return parts.join(' ');
}

export function spokenDifference(difference: number): string {
  const { word } = standingOf(difference);
  return difference === 0 ? word : `${spokenDuration(difference)} ${word}`;
}

/** Signed hours in the colour of their sign. */
export function Difference({ seconds, ...props }: { seconds: number } & ComponentProps<typeof Text>): ReactElement {
  return (
    <Text weight="semibold" tabular color={seconds === 0 ? 'body' : standingOf(seconds).tone} {...props}>
      {formatDifference(seconds)}
    </Text>
  );
}

export const spokenFigures = ({ target, actual, difference }: Figures): string =>
  i18n.t('balance.spoken.figures', {
    target: spokenDuration(target),
    actual: spokenDuration(actual),
    difference: spokenDifference(difference),
  });
