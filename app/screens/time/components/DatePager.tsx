import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, type IsoDate } from '../../../../domain';
import { IconButton, Stepper } from '../../../components';
import { pickDate } from '../../../context/pickDate';
import { useDay } from '../../../hooks/useClock';

interface DatePagerProps {
  unit: 'day' | 'week';
  date: IsoDate;
  label: string;
  caption?: string;
  /** It shows today, so there is no way back to offer. */
  isCurrent: boolean;
  onStep: (date: IsoDate) => void;
  onJump: (date: IsoDate) => void;
}

/** For a screen's footer, where the thumb is. */
export function DatePager({ unit, date, label, caption, isCurrent, onStep, onJump }: DatePagerProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useDay();
  const days = unit === 'week' ? 7 : 1;

  async function jump(): Promise<void> {
    const picked = await pickDate({ title: t('time.pager.jump'), value: date });
    if (picked) onJump(picked);
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="return-up-back"
        label={t('time.pager.today')}
        testID="back-to-today"
        disabled={isCurrent}
        onPress={() => onStep(today)}
      />
      <View className="flex-1">
        <Stepper
          label={label}
          caption={caption}
          previousLabel={t(`time.pager.${unit}Before`)}
          nextLabel={t(`time.pager.${unit}After`)}
          onPrevious={() => onStep(addDays(date, -days))}
          onNext={() => onStep(addDays(date, days))}
        />
      </View>
      <IconButton icon="calendar-outline" label={t('time.pager.jump')} testID="jump-to-date" onPress={jump} />
    </View>
  );
}
