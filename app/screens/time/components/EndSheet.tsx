import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  dateAt,
  formatDuration,
  orFault,
  RuleError,
  sumSeconds,
  type Presence,
  type TimeEntry,
} from '../../../../domain';
import { Icon, IconCircle, Loading, Sheet, Text, Touchable } from '../../../components';
import { singleTap } from '../../../hooks/time/singleTap';
import { useEndReview, type EndOption, type EndReview } from '../../../hooks/time/useEndReview';
import { useUndoToast } from '../../../hooks/time/useUndoToast';
import { useWorkNames } from '../../../hooks/time/useWork';
import { useAttempt } from '../../../hooks/useAttempt';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import type { IconName } from '../../../theme/icons';
import { joined, momentOn, questionTexts, splitText } from '../timeTexts';
import { TypedEnd } from './TypedEnd';

const ICONS: Record<EndOption['reason'], IconName> = {
  clockOut: 'exit-outline',
  lastEntry: 'stopwatch-outline',
  target: 'flag-outline',
  now: 'time-outline',
  stopped: 'stop-circle-outline',
  recorded: 'exit-outline',
  keep: 'checkmark',
};

function Option({
  option,
  review,
  onPick,
}: {
  option: EndOption;
  review: EndReview;
  onPick: (end?: number) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { zone, start } = review;
  const { today } = useDay();
  // Beside a start on an earlier day, a bare time would be read as a time of that day.
  const spansDays = start !== null && dateAt({ now: start, zone }) !== today;
  const day = { today: spansDays ? null : today, zone };
  const end = option.reason === 'keep' || option.at === null ? undefined : option.at;
  const shares = end === undefined ? [review.kept] : orFault(() => review.sharesFor(end));
  if (shares instanceof RuleError) return null;
  return (
    <Touchable
      testID={`end-${option.reason}`}
      onPress={(event) => singleTap(() => onPick(option.reason === 'now' ? Date.now() : end))(event)}
      className="flex-row items-center gap-3 rounded-xl border border-border px-3 py-2.5"
    >
      <IconCircle icon={ICONS[option.reason]} tone="green" size={36} />
      <View className="flex-1">
        <Text weight="medium">{t(`time.forgot.options.${option.reason}`)}</Text>
        {option.at !== null && <Text variant="secondary">{momentOn(format, option.at, day)}</Text>}
        {shares.length > 1 && <Text variant="caption">{splitText(format, shares)}</Text>}
      </View>
      <Text variant="heading" weight="bold" tabular>
        {formatDuration(sumSeconds(shares.map(({ seconds }) => ({ seconds, deleted: false }))))}
      </Text>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

/** Asks when a forgotten timer or shift really ended. A likely end takes one tap; any other can be typed. */
export function EndSheet({ record, onClose }: { record: TimeEntry | Presence; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDay();
  const [attempt, offerUndo] = [useAttempt(), useUndoToast()];
  const review = useEndReview(record);
  const names = useWorkNames('from' in record ? { projectId: '', taskId: '' } : record);
  const [isDirty, setIsDirty] = useState(false);

  async function settle(end?: number): Promise<void> {
    const performed = review && (await attempt(review.settle(end)));
    if (performed) offerUndo(performed, t('time.forgot.settled'));
  }

  return (
    <Sheet visible title={questionTexts(record, format).title} isDirty={isDirty} onClose={onClose}>
      {review ? (
        <>
          <View className="-mt-2">
            <Text weight="medium">{joined(names.project, names.task) || t('time.working.title')}</Text>
            {review.start !== null && (
              <Text variant="secondary">
                {t('time.forgot.began', { time: momentOn(format, review.start, { today, zone: review.zone }) })}
              </Text>
            )}
          </View>
          <View className="gap-2">
            {review.options.map((option) => (
              <Option key={`${option.reason}${option.at}`} option={option} review={review} onPick={settle} />
            ))}
          </View>
          {review.start !== null && (
            <TypedEnd review={review} start={review.start} onDirty={setIsDirty} onPick={settle} />
          )}
        </>
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}
