import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { createContext, type ComponentType } from 'react';
import type { IsoDate, Records, ResourceName } from '../../domain';
import type { TextKey } from '../locales';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';

export const TAB_ORDER = ['Today', 'Absences', 'Receipts', 'Inbox', 'More'] as const;
export type TabName = (typeof TAB_ORDER)[number];
export type TabParams = Record<TabName, undefined>;

/** The screens that features open across each other. A feature adds its own to this from its `routes.ts`. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EntryEditor: { id?: string; date?: IsoDate; seconds?: number } | undefined;
  Week: { date?: IsoDate } | undefined;
  Balance: undefined;
  Thread: { threadId: string };
  Sync: undefined;
}

/** The navigators need a type, where features need an interface to add to. */
export type RootParams = { [Name in keyof StackParams]: StackParams[Name] };
export type ScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}

export interface Tab {
  name: TabName;
  path: string;
  label: TextKey;
  icon: IconName;
  activeIcon: IconName;
  component: ComponentType;
  /** A hook. Its count shows on the icon unless it is 0. */
  useCount?: () => number;
}

export const useNoCount = (): number => 0;

export interface MoreRow {
  label: TextKey;
  icon: IconName;
  tone: Tone;
  group: 'work' | 'app';
  /** A hook, as on a tab. */
  useCount?: () => number;
  /** A screen that needs no params. */
  screen: { [Name in keyof RootParams]: undefined extends RootParams[Name] ? Name : never }[keyof RootParams];
}

/** How the Sync screen shows one kind of record when it is refused or in conflict. */
export interface RecordKind<T> {
  /** A line or two that tell two versions of the record apart. */
  Summary: ComponentType<{ record: T }>;
  /** Opens the screen on which the record is corrected. */
  open?: (record: T, navigation: Pick<NavigationProp<RootParams>, 'navigate'>) => void;
}

/** Everything that a feature adds to the app. */
export interface Feature {
  tab?: Tab;
  screens?: { [Name in keyof RootParams]?: { path: string; component: ComponentType<ScreenProps<Name>> } };
  moreRows?: MoreRow[];
  records?: { [R in ResourceName]?: RecordKind<Records[R]> };
  /** Mounted once beside the screens, from the end of the first pull until the session ends. */
  Effects?: ComponentType;
}

/** For screens that list other features, and so cannot import the list that they are part of. */
export const Features = createContext<readonly Feature[]>([]);
