import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
// Its Reanimated successor mixes worklets with plain callbacks in this release, and reports that as an error on each row.
import { Swipeable } from 'react-native-gesture-handler';
import type { TimeEntry } from '../../../../domain';
import { Icon, Text } from '../../../components';
import { useEntryActions } from '../../../hooks/time/useEntryActions';

function Underlay({ action }: { action: 'copy' | 'delete' }): ReactElement {
  const { t } = useTranslation();
  const isCopy = action === 'copy';
  return (
    <View
      aria-hidden
      className={`w-24 items-center justify-center gap-1 rounded-lg ${isCopy ? 'mr-2 bg-blue-solid' : 'ml-2 bg-red-solid'}`}
    >
      <Icon name={isCopy ? 'copy-outline' : 'trash-outline'} color="onSolid" />
      <Text variant="caption" weight="semibold" color="onSolid">
        {t(isCopy ? 'time.entry.copyShort' : 'common.delete')}
      </Text>
    </View>
  );
}

const renderCopy = (): ReactElement => <Underlay action="copy" />;
const renderDelete = (): ReactElement => <Underlay action="delete" />;
const KEEPS_SHADOW = { overflow: 'visible' } as const;

/** Swipe right to copy, left to delete. Both ask before they act, and the editor offers them too. */
export function SwipeableEntry({ entry, children }: { entry: TimeEntry; children: ReactNode }): ReactElement {
  const row = useRef<Swipeable>(null);
  // In a browser, letting go of a dragged row would otherwise count as a click on it.
  const [isDragged, setIsDragged] = useState(false);
  const { copy, remove } = useEntryActions();

  async function act(opened: 'left' | 'right'): Promise<void> {
    await (opened === 'left' ? copy(entry) : remove(entry));
    row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      useNativeAnimations={Platform.OS !== 'web'}
      overshootLeft={false}
      overshootRight={false}
      containerStyle={KEEPS_SHADOW}
      renderLeftActions={renderCopy}
      renderRightActions={renderDelete}
      onSwipeableOpenStartDrag={() => setIsDragged(true)}
      onSwipeableWillOpen={act}
      onSwipeableWillClose={() => setIsDragged(false)}
    >
      <View collapsable={false} pointerEvents={isDragged ? 'none' : 'auto'}>
        {children}
      </View>
    </Swipeable>
  );
}
