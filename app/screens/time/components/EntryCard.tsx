import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, isRunning, spanOf, type TimeEntry } from '../../../../domain';
import { Card, IconButton, StatusChip, SyncBadge, Text, Touchable } from '../../../components';
import { singleTap } from '../../../hooks/time/singleTap';
import { useLiveSeconds } from '../../../hooks/time/useLiveSeconds';
import { useWorkNames } from '../../../hooks/time/useWork';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { clockRange, joined } from '../timeTexts';

export interface EntryCardProps {
  entry: TimeEntry;
  /** Each adds its button at the right. */
  onContinue?: (entry: TimeEntry) => void;
  onMenu?: (entry: TimeEntry) => void;
  /** In a browser, letting go of a dragged card is a click, which must do nothing. */
  isDragged?: boolean;
}

const Elapsed = ({ entry }: { entry: TimeEntry }): string => formatDuration(useLiveSeconds([entry]));

/** One entry in a list. A tap opens the editor. */
export const EntryCard = memo(function EntryCard({
  entry,
  onContinue,
  onMenu,
  isDragged,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const names = useWorkNames(entry);
  const span = spanOf(entry, useDay().zone);
  const running = isRunning(entry);
  const details = joined(
    span && clockRange(format, span.startTime, span.endTime),
    t(entry.billable ? 'time.entry.billable' : 'time.entry.notBillable'),
  );
  return (
    <Card
      shape="row"
      padded={false}
      stripe={entry.needsReview ? 'amber' : running ? 'blue' : 'green'}
      testID="entry"
      className="flex-row items-center"
    >
      <Touchable
        testID="open-entry"
        onPress={() => isDragged || navigation.navigate('EntryEditor', { id: entry.id, date: entry.date })}
        className={`flex-1 flex-row items-center gap-2 pb-1.5 pl-3 pt-2.5 ${onContinue || onMenu ? 'pr-2' : 'pr-4'}`}
      >
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {names.project}
          </Text>
          <Text variant="secondary" color="body" numberOfLines={2}>
            {joined(names.task, entry.description.trim())}
          </Text>
          <View className="min-h-7 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-0.5">
            <Text variant="caption">{details}</Text>
            {running && <StatusChip tone="blue" icon="stopwatch-outline" label={t('time.timer.running')} />}
            {entry.needsReview && <StatusChip tone="amber" icon="warning" label={t('time.forgot.check')} />}
            <SyncBadge resource="time-entries" id={entry.id} />
          </View>
        </View>
        <Text variant="heading" weight="bold" tabular testID="entry-duration">
          {running ? <Elapsed entry={entry} /> : formatDuration(entry.seconds)}
        </Text>
      </Touchable>
      {onContinue && (
        <IconButton
          icon="play"
          tone="green"
          testID="continue-entry"
          className="mr-3"
          label={t('time.timer.continueWork', { ...names })}
          onPress={singleTap(() => isDragged || onContinue(entry))}
        />
      )}
      {onMenu && (
        <IconButton
          icon="ellipsis-vertical"
          variant="plain"
          testID="entry-menu"
          className="-ml-2"
          label={t('time.entry.menu', { ...names })}
          onPress={() => isDragged || onMenu(entry)}
        />
      )}
    </Card>
  );
});
