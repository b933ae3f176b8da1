import type { LinkingOptions } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { dateSchema } from '../../domain';
import { TAB_ORDER, type RootParams } from './feature';
import { FEATURES } from './features';

export const TABS = TAB_ORDER.flatMap((name) => FEATURES.flatMap(({ tab }) => (tab?.name === name ? [tab] : [])));

export const SCREENS = FEATURES.flatMap(({ screens = {} }) => Object.entries(screens)).map(([name, screen]) => ({
  name: name as keyof RootParams,
  ...(screen as { path: string; component: ComponentType }),
}));

// Anyone can write a link, so a value that a screen could not use is dropped.
const parse = {
  date: (text: string) => dateSchema.safeParse(text).data,
  seconds: (text: string) => (/^\d{1,5}$/.test(text) ? Number(text) : undefined),
};

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['tth://'],
  filter: (url) => !/^tth:\/+shortcut\b/i.test(url),
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // Puts the tabs under a screen that a link or a reload opens, so that there is a way back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(SCREENS.map(({ name, path }) => [name, { path, parse }])),
    },
  },
};
