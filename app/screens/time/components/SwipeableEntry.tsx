import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
// Under the phone presets, its Reanimated successor reports on each row that it mixes worklets with plain callbacks.
import { Swipeable } from 'react-native-gesture-handler';
import { Icon, Text } from '../../../components';
import { useEntryActions } from '../../../hooks/time/useEntryActions';
import { EntryCard, type EntryCardProps } from './EntryCard';

function Underlay({ action }: { action: 'copy' | 'delete' }): ReactElement {
  const { t } = useTranslation();
  const isCopy = action === 'copy';
  return (
    <View
      aria-hidden
      className={`flex-1 items-center justify-center gap-1 rounded-lg ${isCopy ? 'mr-2 bg-blue-solid' : 'ml-2 bg-red-solid'}`}
    >
      <Icon name={isCopy ? 'copy-outline' : 'trash-outline'} color="onSolid" />
      <Text variant="caption" weight="semibold" color="onSolid">
        {t(isCopy ? 'time.entry.copyShort' : 'common.delete')}
      </Text>
    </View>
  );
}

const KEEPS_SHADOW = { overflow: 'visible' } as const;

/** Swipe right to copy, left to delete. Both ask before they act, and the editor offers them too. */
export const SwipeableEntry = memo(function SwipeableEntry(card: EntryCardProps): ReactElement {
  const row = useRef<Swipeable>(null);
  const [isDragged, setIsDragged] = useState(false);
  const { copy, remove } = useEntryActions();
  const underlay = (action: 'copy' | 'delete'): ReactElement => (
    <View className="w-[104px]">{isDragged && <Underlay action={action} />}</View>
  );

  async function act(opened: 'left' | 'right'): Promise<void> {
    await (opened === 'left' ? copy(card.entry) : remove(card.entry));
    row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      useNativeAnimations={Platform.OS !== 'web'}
      overshootLeft={false}
      overshootRight={false}
      containerStyle={KEEPS_SHADOW}
      renderLeftActions={() => underlay('copy')}
      renderRightActions={() => underlay('delete')}
      onSwipeableOpenStartDrag={() => setIsDragged(true)}
      onSwipeableWillOpen={act}
      onSwipeableClose={() => setIsDragged(false)}
    >
      <EntryCard {...card} isDragged={isDragged} />
    </Swipeable>
  );
});
