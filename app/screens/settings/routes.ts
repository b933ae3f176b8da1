import type { Feature } from '../../navigation/feature';
import { ProfileSummary } from './components/ProfileSummary';
import { PasswordScreen } from './PasswordScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/feature' {
  interface StackParams {
    Settings: undefined;
    Profile: undefined;
    Password: undefined;
  }
}

export const settings: Feature = {
  screens: {
    Settings: { path: 'settings', component: SettingsScreen },
    Profile: { path: 'settings/profile', component: ProfileScreen },
    Password: { path: 'settings/password', component: PasswordScreen },
  },
  moreRows: [{ label: 'settings.title', icon: 'settings-outline', tone: 'grey', group: 'app', screen: 'Settings' }],
  records: { me: { Summary: ProfileSummary, open: (_, navigation) => navigation.navigate('Profile') } },
};
