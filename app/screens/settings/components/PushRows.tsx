import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, SwitchRow } from '../../../components';
import { toastError } from '../../../context/toast';
import { openSystemSettings, usePush } from '../../../hooks/usePush';

export function PushRows(): ReactElement {
  const { t } = useTranslation();
  const { permission, isWanted, setWanted, sendTest } = usePush();
  const isOn = isWanted && permission === 'granted';
  return (
    <RowGroup title={t('settings.push.group')}>
      {permission === 'denied' ? (
        <Row
          testID="push-allow"
          icon="notifications-off-outline"
          title={t('settings.push.off')}
          subtitle={t(openSystemSettings ? 'settings.push.allowInSystem' : 'settings.push.allowInBrowser')}
          onPress={openSystemSettings ? () => openSystemSettings?.().catch(toastError) : undefined}
        />
      ) : (
        <SwitchRow
          testID="push-switch"
          icon={isOn ? 'notifications-outline' : 'notifications-off-outline'}
          title={t('settings.push.title')}
          subtitle={permission && t(isOn ? 'settings.push.on' : 'settings.push.off')}
          value={isOn}
          onChange={setWanted}
        />
      )}
      {isOn && <Row testID="push-test" icon="paper-plane-outline" title={t('settings.push.test')} onPress={sendTest} />}
    </RowGroup>
  );
}
