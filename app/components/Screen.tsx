import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/usePalette';
import { Header, type HeaderProps } from './Header';

const GUTTER = 16;
const WIDEST_COLUMN = 672;

const useIsTab = (): boolean => useContext(BottomTabBarHeightContext) !== undefined;

/** The room that the home bar needs, unless the tab bar leaves it already. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTab() ? 0 : bottom;
}

type BodyProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl' | 'tabIndex'
>;

/** Spread on a `FlatList` or `SectionList` that is a screen's body: the gutter, the gaps and pull to refresh. */
export function useBodyProps({
  onRefresh,
  gap = 12,
}: { onRefresh?: () => Promise<unknown>; gap?: number } = {}): BodyProps {
  const [refreshing, setRefreshing] = useState(false);
  const { card, tones } = usePalette();
  const bottomInset = useBottomInset();

  function refresh(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a body that holds no control. Android would stop on it as if it were one.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    contentContainerStyle: {
      gap,
      padding: GUTTER,
      paddingBottom: GUTTER + bottomInset,
      width: '100%',
      maxWidth: WIDEST_COLUMN,
      alignSelf: 'center',
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={tones.blue.accent}
        colors={[tones.blue.accent]}
        progressBackgroundColor={card}
      />
    ),
  };
}

interface ScreenProps extends HeaderProps {
  /** Pinned under the body and above the keyboard, for the main action. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False where the body is a list; see `useBodyProps`. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ footer, onRefresh, scroll = true, children, ...header }: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const body = useBodyProps({ onRefresh, gap: GUTTER });
  // An edge-to-edge Android window does not shrink for the keyboard, so both platforms pad. The keyboard covers the home bar.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={footer ? -bottomInset : 0} style={{ flex: 1 }}>
      <Header {...header} isTab={useIsTab()} />
      <View className="flex-1">{scroll ? <ScrollView {...body}>{children}</ScrollView> : children}</View>
      {footer ? (
        <View className="border-t border-border bg-card" style={{ paddingBottom: bottomInset }}>
          <View className="w-full max-w-2xl gap-3 self-center px-4 py-3">{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
