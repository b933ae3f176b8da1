import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Screen, Text } from '../../components';
import { Features } from '../../navigation/feature';
import { SignOutButton } from '../auth/components/SignOutButton';
import { IdentityCard } from './components/IdentityCard';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useContext(Features).flatMap(({ moreRows = [] }) => moreRows);
  return (
    <Screen title={t('more.title')}>
      <IdentityCard />
      {(['work', 'app'] as const)
        .filter((group) => rows.some((row) => row.group === group))
        .map((group) => (
          <RowGroup key={group} title={t(`more.${group}`)}>
            {rows
              .filter((row) => row.group === group)
              .map(({ label, icon, tone, screen }) => (
                <Row
                  key={screen}
                  title={t(label)}
                  icon={icon}
                  tone={tone}
                  onPress={() => navigation.navigate(screen)}
                />
              ))}
          </RowGroup>
        ))}
      <SignOutButton />
      <Text variant="caption" className="text-center">
        {t('more.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
