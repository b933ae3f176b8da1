import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useContext, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstPull } from '../hooks/useSync';
import { FirstPullScreen } from '../screens/sync/FirstPullScreen';
import { navigationTheme } from '../theme/libraryThemes';
import { SchemeContext } from '../theme/usePalette';
import { Features, type RootParams } from './feature';
import { FEATURES } from './features';
import { linking, SCREENS } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<RootParams>();

const HOME = { routes: [{ name: 'Tabs' }] };
// Without `flex`, a card in the browser grows with its content and pushes a pinned footer off the screen.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** `startsAtHome` ignores the link or address that the app was opened with. */
export function SignedIn({ startsAtHome }: { startsAtHome: boolean }): ReactElement {
  const { t } = useTranslation();
  const scheme = useContext(SchemeContext);
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  const progress = useFirstPull();
  // Once open, the screens stay: a later pull from the start must not take away a half-filled form.
  const [isOpen, setIsOpen] = useState(progress === 1);
  if (progress === 1 && !isOpen) setIsOpen(true);
  if (!isOpen) return <FirstPullScreen progress={progress} />;

  return (
    <Features value={FEATURES}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        initialState={startsAtHome ? HOME : undefined}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {SCREENS.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {FEATURES.map(({ Effects }, index) => Effects && <Effects key={index} />)}
      </NavigationContainer>
    </Features>
  );
}
