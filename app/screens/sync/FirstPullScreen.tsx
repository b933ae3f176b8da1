import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ProgressBar } from '../../components';
import { useSyncControls, useSyncState } from '../../hooks/useSync';
import { SignOutButton } from '../auth/components/SignOutButton';
import { Welcome } from '../auth/components/Welcome';

/** Stands in for the tabs until every record is here, since totals would be wrong before. */
export function FirstPullScreen({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const { syncNow } = useSyncControls();
  const problem = useSyncState((state) => state.problem);
  const syncing = useSyncState((state) => state.syncing);
  return (
    <Welcome title={t('sync.firstPull.title')} subtitle={t('sync.firstPull.message')}>
      <Card>
        <ProgressBar share={progress} label={t('sync.firstPull.title')} />
      </Card>
      {problem && (
        <>
          <Banner tone="amber" icon="cloud-offline-outline" message={t(`sync.problem.${problem}`)} />
          <Button label={t('common.retry')} busy={syncing} onPress={syncNow} />
          <SignOutButton variant="plain" />
        </>
      )}
    </Welcome>
  );
}
