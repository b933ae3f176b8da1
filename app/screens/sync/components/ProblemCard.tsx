import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ResourceName } from '../../../../domain';
import { Card, Text } from '../../../components';

interface ProblemCardProps {
  resource: ResourceName;
  tone: 'red' | 'amber';
  why: string;
  testID: string;
  children: ReactNode;
}

export function ProblemCard({ resource, tone, why, testID, children }: ProblemCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card shape="tile" stripe={tone} className="gap-3" testID={testID}>
      <View className="gap-0.5">
        <Text variant="strong" role="heading" aria-level={2}>
          {t([`sync.kinds.${resource}` as 'sync.kinds.other', 'sync.kinds.other'])}
        </Text>
        <Text variant="secondary" color={tone}>
          {why}
        </Text>
      </View>
      {children}
    </Card>
  );
}
