import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { colorVariables } from './colorVariables';
import './global.css';
import { paperTheme } from './libraryThemes';
import { PALETTES, type Scheme } from './tokens';
import { SchemeContext } from './usePalette';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} aria-hidden />
  ),
};

/** Hands one scheme to the classes, to Paper and to the system's own parts, such as the keyboard and pickers. */
export function Themed({ choice, children }: { choice: Scheme | 'system'; children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const { variables, paper } = useMemo(
    () => ({ variables: vars(colorVariables(PALETTES[scheme])), paper: paperTheme(scheme) }),
    [scheme],
  );

  // The browser build has no such call.
  useEffect(() => Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={variables}>
        <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </View>
    </SchemeContext>
  );
}
