import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { messageSchema } from '../../../domain';
import { Button, Card, FormTextField, ListPicker, Screen } from '../../components';
import { resolverFor } from '../../hooks/formResolver';
import { useAttempt } from '../../hooks/useAttempt';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { sendMessage } from '../../hooks/useMessages';
import { useRecords } from '../../hooks/useRecords';
import { useUser } from '../../hooks/useSession';

const resolver = resolverFor(messageSchema.pick({ toUserId: true, body: true }));

export function NewMessageScreen(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const user = useUser();
  const colleagues = useRecords('users')?.filter(({ id }) => id !== user.id) ?? [];
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { toUserId: '', body: '' } });
  const recipient = useController({ control, name: 'toUserId' });
  const leave = useLeaveGuard(Boolean(formState.dirtyFields.body));

  const send = handleSubmit(async ({ toUserId, body }) => {
    if (await attempt(sendMessage(toUserId, body))) leave();
  });

  return (
    <Screen
      title={t('inbox.newMessage')}
      footer={
        <Button
          testID="message-send"
          icon="send"
          label={t('inbox.send')}
          busy={formState.isSubmitting}
          onPress={() => void send()}
        />
      }
    >
      <Card shape="tile" className="gap-4">
        <ListPicker
          testID="message-to"
          label={t('inbox.to')}
          placeholder={t('inbox.chooseColleague')}
          choices={colleagues}
          value={recipient.field.value}
          onChange={recipient.field.onChange}
          error={recipient.fieldState.error?.message}
        />
        <FormTextField multiline control={control} name="body" testID="message-body" label={t('inbox.message')} />
      </Card>
    </Screen>
  );
}
