import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Screen, StatusChip, Text } from '../../components';
import { Features, useNoCount, type MoreRow } from '../../navigation/feature';
import { SignOutButton } from '../auth/components/SignOutButton';
import { IdentityCard } from './components/IdentityCard';

const GROUPS = ['work', 'app'] as const;

function LinkRow({ label, icon, tone, screen, useCount = useNoCount }: MoreRow): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCount();
  const trailing = count > 0 ? <StatusChip tone="red" icon="alert-circle" label={String(count)} /> : undefined;
  return (
    <Row title={t(label)} icon={icon} tone={tone} trailing={trailing} onPress={() => navigation.navigate(screen)} />
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const rows = useContext(Features).flatMap(({ moreRows = [] }) => moreRows);
  return (
    <Screen title={t('more.title')}>
      <IdentityCard />
      {GROUPS.map((group) => {
        const links = rows.filter((row) => row.group === group).map((row) => <LinkRow key={row.screen} {...row} />);
        return links.length === 0 ? null : (
          <RowGroup key={group} title={t(`more.${group}`)}>
            {links}
          </RowGroup>
        );
      })}
      <SignOutButton />
      <Text variant="caption" className="text-center">
        {t('more.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
