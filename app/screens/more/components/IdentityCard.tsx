import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, StatusChip, Text } from '../../../components';
import { useUser } from '../../../hooks/useSession';

export function IdentityCard(): ReactElement {
  const { name, email, workspaceId } = useUser();
  const [initial = ''] = name;
  return (
    <Card className="flex-row items-center gap-4">
      <View aria-hidden className="h-16 w-16 items-center justify-center rounded-full bg-blue-solid">
        <Text variant="figure" color="onSolid">
          {initial.toUpperCase()}
        </Text>
      </View>
      <View className="flex-1 items-stretch">
        <Text variant="heading">{name}</Text>
        <Text variant="secondary" className="mb-2">
          {email}
        </Text>
        <StatusChip tone="blue" icon="business-outline" label={workspaceId} />
      </View>
    </Card>
  );
}
