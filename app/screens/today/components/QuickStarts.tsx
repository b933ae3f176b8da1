import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { workOn } from '../../../../domain';
import { Card, IconCircle, Text } from '../../../components';
import { singleTap } from '../../../hooks/time/singleTap';
import { useTimerControls } from '../../../hooks/time/useRunControls';
import { useWorkChoices } from '../../../hooks/time/useWork';
import type { IconName } from '../../../theme/icons';
import type { Tone } from '../../../theme/tokens';

const TILES = 4;

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  label: string;
  testID: string;
  onPress: () => void;
}

function Tile({ icon, tone, title, subtitle, label, testID, onPress }: TileProps): ReactElement {
  return (
    <Card
      shape="tile"
      padded={false}
      aria-label={label}
      className="shrink grow basis-[40%] flex-row items-center gap-2 py-2 pl-2.5 pr-2"
      testID={testID}
      onPress={singleTap(onPress)}
    >
      <IconCircle icon={icon} tone={tone} size={32} />
      <View className="flex-1">
        <Text variant="label" weight="semibold" color="text" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

/** The latest project and task pairs, each started in one tap. They stand by name, so that a tap does not shuffle them. */
export function QuickStarts({
  runningTaskId,
  onChoose,
}: {
  runningTaskId?: string;
  onChoose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const timer = useTimerControls();
  const recent = useWorkChoices()?.recent.slice(0, TILES) ?? [];
  if (recent.length === 0) return null;
  recent.sort((a, b) => a.project.name.localeCompare(b.project.name) || a.task.name.localeCompare(b.task.name));
  return (
    <View className="flex-row flex-wrap gap-2">
      {recent.map(({ project, task }) => {
        const isRunning = task.id === runningTaskId;
        return (
          <Tile
            key={task.id}
            testID="quick-start"
            icon={isRunning ? 'stop' : 'play'}
            tone={isRunning ? 'red' : 'green'}
            title={project.name}
            subtitle={task.name}
            label={t(isRunning ? 'time.timer.stopWork' : 'time.timer.startWork', {
              project: project.name,
              task: task.name,
            })}
            onPress={() => (isRunning ? timer.stop() : timer.start(workOn(task)))}
          />
        );
      })}
      {recent.length % 2 === 1 && (
        <Tile
          testID="other-work"
          icon="search"
          tone="blue"
          title={t('time.work.other')}
          subtitle={t('time.work.all')}
          label={`${t('time.work.other')} ${t('time.work.all')}`}
          onPress={onChoose}
        />
      )}
    </View>
  );
}
