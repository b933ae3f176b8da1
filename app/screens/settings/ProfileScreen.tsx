import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { profileSchema } from '../../../domain';
import { Button, Card, FormTextField, Row, RowGroup, Screen, SyncBadge } from '../../components';
import { resolverFor } from '../../hooks/formResolver';
import { changeProfile } from '../../hooks/useAccount';
import { useAttempt } from '../../hooks/useAttempt';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUser } from '../../hooks/useSession';

const resolver = resolverFor(profileSchema.pick({ name: true }).required());

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { id, name, email, workspaceId } = useUser();
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { name } });
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (change) => {
    if (await attempt(changeProfile(change))) leave();
  });

  return (
    <Screen
      title={t('settings.profile.title')}
      footer={
        <Button
          testID="profile-save"
          label={t('common.save')}
          busy={formState.isSubmitting}
          onPress={() => void save()}
        />
      }
    >
      <Card className="gap-3">
        <FormTextField
          control={control}
          name="name"
          testID="profile-name"
          label={t('settings.profile.name')}
          hint={t('settings.profile.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <SyncBadge resource="me" id={id} />
      </Card>
      <RowGroup title={t('settings.profile.setByOffice')}>
        <Row icon="mail-outline" title={t('auth.email')} subtitle={email} />
        <Row icon="business-outline" title={t('auth.workspace')} subtitle={workspaceId} />
      </RowGroup>
    </Screen>
  );
}
