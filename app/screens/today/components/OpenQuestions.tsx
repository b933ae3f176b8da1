import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { forgottenAt, isOpen, isRunning, type Presence, type TimeEntry } from '../../../../domain';
import { Banner, Button } from '../../../components';
import { askForEnd } from '../../../context/endQuestion';
import { useDay, useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { usePinned } from '../../../hooks/useRecords';
import { questionTexts } from '../../time/timeTexts';

/** More would push the clock off the screen. The next ones move up as these are settled. */
const MOST_AT_ONCE = 2;

/** Runs that were probably forgotten, and records whose end is in doubt. */
export function OpenQuestions(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [now, { zone }] = [useNow(), useDay()];
  const [entries, presences] = [usePinned('time-entries'), usePinned('presence')];
  const forgotten = [...entries.filter(isRunning), ...presences.filter(isOpen)].filter(
    (run) => now >= forgottenAt(run, zone),
  );
  const toReview = [...entries, ...presences].filter((record) => record.needsReview && !forgotten.includes(record));
  const questions: (TimeEntry | Presence)[] = [...forgotten, ...toReview];
  return (
    <>
      {questions.slice(0, MOST_AT_ONCE).map((record) => (
        <Banner key={record.id} tone="amber" testID="open-question" {...questionTexts(record, format)}>
          <Button
            compact
            tone="amber"
            testID="set-end"
            label={t('time.forgot.setEnd')}
            onPress={() => askForEnd({ resource: 'from' in record ? 'presence' : 'time-entries', id: record.id })}
          />
        </Banner>
      ))}
    </>
  );
}
