import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SHORTCUT_ACTIONS } from '../../../domain';
import { Button, Card, RowGroup, Screen, SectionHeading, Text } from '../../components';
import { confirm } from '../../context/confirm';
import { resetShortcutKey } from '../../hooks/useAccount';
import { useAttempt } from '../../hooks/useAttempt';
import { NotificationOffer } from '../settings/components/NotificationOffer';
import { ShortcutRow } from './components/ShortcutRow';
import { TagGuide } from './components/TagGuide';

export function ShortcutsScreen(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();

  async function resetKey(): Promise<void> {
    const question = { title: t('shortcuts.key.question'), message: t('shortcuts.key.effect') };
    if (await confirm({ ...question, confirmLabel: t('shortcuts.key.confirm'), tone: 'red', icon: 'key-outline' }))
      await attempt(resetShortcutKey, { done: t('shortcuts.key.done') });
  }

  return (
    <Screen title={t('shortcuts.title')}>
      <Text variant="secondary">{t('shortcuts.intro')}</Text>
      <NotificationOffer message={t('shortcuts.notificationOffer')} />
      <RowGroup>
        {SHORTCUT_ACTIONS.map((action) => (
          <ShortcutRow key={action} action={action} />
        ))}
      </RowGroup>
      <SectionHeading title={t('shortcuts.guide.title')} />
      <TagGuide />
      <SectionHeading title={t('shortcuts.key.title')} />
      <Card className="gap-3">
        <Text variant="secondary">{t('shortcuts.key.explanation')}</Text>
        <Button
          testID="reset-key"
          tone="red"
          variant="tinted"
          icon="key-outline"
          label={t('shortcuts.key.reset')}
          onPress={resetKey}
        />
      </Card>
    </Screen>
  );
}
