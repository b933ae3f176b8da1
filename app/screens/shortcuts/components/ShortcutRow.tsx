import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Shortcut, ShortcutAction } from '../../../../domain';
import { Button, IconCircle, ListPicker, Text } from '../../../components';
import { useRecords } from '../../../hooks/useRecords';
import { useShortcutLinks } from '../../../hooks/useShortcuts';
import type { IconName } from '../../../theme/icons';

const ICONS: Record<ShortcutAction, IconName> = {
  'toggle-clock': 'swap-horizontal',
  'clock-in': 'log-in-outline',
  'clock-out': 'log-out-outline',
  'start-timer': 'play-outline',
  'stop-timer': 'stop-outline',
};

const BUTTON_ICONS = { copy: 'copy-outline', test: 'flash-outline' } as const;

export function ShortcutRow({ action }: { action: ShortcutAction }): ReactElement {
  const { t } = useTranslation();
  const links = useShortcutLinks();
  const projects = useRecords('projects')?.filter(({ active }) => active) ?? [];
  const [projectId, setProjectId] = useState<string>();
  const title = t(`shortcuts.actions.${action}`);
  const shortcut: Shortcut | undefined =
    action === 'start-timer' ? (projectId ? { action, projectId } : undefined) : { action };

  return (
    <View className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={ICONS[action]} tone="green" size={32} />
        <Text weight="medium" className="flex-1">
          {title}
        </Text>
      </View>
      {action === 'start-timer' && (
        <ListPicker
          testID="shortcut-project"
          label={t('shortcuts.project')}
          placeholder={t('shortcuts.chooseProject')}
          hint={t('shortcuts.taskHint')}
          choices={projects}
          value={projectId}
          onChange={setProjectId}
        />
      )}
      <View className="flex-row gap-2">
        {(['copy', 'test'] as const).map((use) => (
          <Button
            key={use}
            compact
            variant="tinted"
            tone={use === 'copy' ? 'blue' : 'grey'}
            testID={`${use}-${action}`}
            icon={BUTTON_ICONS[use]}
            label={t(`shortcuts.${use}`)}
            aria-label={`${t(`shortcuts.${use}`)}: ${title}`}
            disabled={!shortcut}
            onPress={() => shortcut && links[use](shortcut)}
            className="flex-1"
          />
        ))}
      </View>
    </View>
  );
}
