import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, Screen, Segments, Text } from '../../components';
import { toastError } from '../../context/toast';
import { useLanguageChoice } from '../../hooks/useAccount';
import { savePreferences, usePreferences } from '../../hooks/usePreferences';
import type { ScreenProps } from '../../navigation/feature';
import { SignOutButton } from '../auth/components/SignOutButton';
import { IdentityCard } from '../more/components/IdentityCard';
import { PushRows } from './components/PushRows';

function ChoiceRow<Value extends string>(props: Parameters<typeof Segments<Value>>[0]): ReactElement {
  return (
    <View className="gap-2 p-4">
      <Text weight="medium">{props.label}</Text>
      <Segments {...props} />
    </View>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { language, theme } = usePreferences();
  const chooseLanguage = useLanguageChoice();
  return (
    <Screen title={t('settings.title')}>
      <IdentityCard />
      <RowGroup title={t('settings.account')}>
        <Row
          testID="open-profile"
          icon="person-outline"
          title={t('settings.profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
        <Row
          testID="open-password"
          icon="lock-closed-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('Password')}
        />
      </RowGroup>
      <PushRows />
      <RowGroup title={t('settings.display')}>
        <ChoiceRow
          label={t('settings.language')}
          value={language}
          onChange={chooseLanguage}
          // Each language names itself, so that it can be found from the other.
          options={[
            { value: 'system', label: t('settings.system') },
            { value: 'en', label: 'English' },
            { value: 'de', label: 'Deutsch' },
          ]}
        />
        <ChoiceRow
          label={t('settings.theme')}
          value={theme}
          onChange={(choice) => savePreferences({ theme: choice }).catch(toastError)}
          options={(['system', 'light', 'dark'] as const).map((value) => ({ value, label: t(`settings.${value}`) }))}
        />
      </RowGroup>
      <SignOutButton />
    </Screen>
  );
}
