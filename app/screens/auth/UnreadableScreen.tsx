import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { retryStart } from '../../hooks/useSession';
import { Welcome } from './components/Welcome';

export function UnreadableScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Welcome title={t('auth.unreadable.title')} subtitle={t('auth.unreadable.message')}>
      <Button label={t('common.retry')} onPress={retryStart} />
    </Welcome>
  );
}
