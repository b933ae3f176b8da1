import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { useNoCount, type Tab, type TabParams } from './feature';
import { TABS } from './routes';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

function TabButton({ tab, selected, onPress }: { tab: Tab; selected: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { useCount = useNoCount } = tab;
  const count = useCount();
  const color = selected ? 'blue' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${t(tab.label)}, ${count}` : t(tab.label)}
      testID={`tab-${tab.name.toLowerCase()}`}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(tab.label)}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
    >
      <Icon name={selected ? tab.activeIcon : tab.icon} size={24} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {t(tab.label)}
      </Text>
      {count > 0 && (
        <View className="absolute left-1/2 top-1 ml-1 min-w-[18px] items-center rounded-full bg-red-solid px-1 py-px">
          <Text variant="caption" weight="semibold" color="onSolid" allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-2xl flex-row self-center">
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            selected={index === state.index}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

/** A browser keeps the other tabs under the current one, where its keyboard would still reach them. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

export function Tabs(): ReactElement {
  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}
