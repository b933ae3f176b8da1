import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, Platform, Pressable, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { SignedInSession } from '../hooks/useSession';
import { useBackKey } from '../platform/useBackKey';
import { Inert } from './Inert';

const useOpenOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Wraps the screens, so that a screen reader cannot wander behind a sheet or dialog. */
export function BehindOverlays({ children }: { children: ReactNode }): ReactElement {
  return (
    <Inert when={useOpenOverlays(({ ids }) => ids.length > 0)} className="flex-1">
      {children}
    </Inert>
  );
}

/** Fades its children in, moving them by `rise` points. */
export function Entrance({ rise, children }: { rise: number; children: ReactNode }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: 200, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [opacity]);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return (
    <Animated.View testID="entrance" style={{ flexShrink: 1, opacity, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}

/** Paper draws a portal's children at the root, away from the session and the screen that they belong to. */
function ScreenPortal({ children }: { children: ReactNode }): ReactElement {
  const session = useContext(SignedInSession);
  const navigation = useContext(NavigationContext);
  return (
    <Portal>
      <SignedInSession value={session}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </SignedInSession>
    </Portal>
  );
}

interface OverlayProps {
  label: string;
  place: 'bottom' | 'centre';
  onClose: () => void;
  children: ReactNode;
}

// Not React Native's Modal: iOS shows only one at a time, and it would cover the toast.
export function Overlay({ label, place, onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const insets = useSafeAreaInsets();
  const isCovered = useOpenOverlays(({ ids }) => ids.includes(id) && ids.at(-1) !== id);

  useBackKey(!isCovered, onClose);
  useEffect(() => {
    Keyboard.dismiss();
    useOpenOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenOverlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return (
    <ScreenPortal>
      <Inert when={isCovered} className="flex-1 bg-scrim">
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={{ flex: 1, paddingTop: insets.top + 16, justifyContent: place === 'bottom' ? 'flex-end' : 'center' }}
        >
          <Entrance rise={place === 'bottom' ? 48 : 12}>
            <View role="dialog" aria-modal aria-label={label} onAccessibilityEscape={onClose} className="shrink">
              {children}
            </View>
          </Entrance>
        </KeyboardAvoidingView>
      </Inert>
    </ScreenPortal>
  );
}
