import { useForm, useWatch } from 'react-hook-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageSchema, type Message } from '../../../../domain';
import { FormTextField, IconButton } from '../../../components';
import { useAttempt } from '../../../hooks/useAttempt';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { sendReply } from '../../../hooks/useMessages';
import { resolverFor } from '../../../hooks/formResolver';

const resolver = resolverFor(messageSchema.pick({ body: true }));

export function ReplyBox({ latest }: { latest: Message }): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { control, handleSubmit, reset, formState } = useForm({ resolver, defaultValues: { body: '' } });
  const hasText = useWatch({ control, name: 'body' }).trim() !== '';
  useLeaveGuard(hasText);

  const send = handleSubmit(async ({ body }) => {
    if (await attempt(sendReply(latest, body))) reset();
  });

  return (
    <FormTextField
      multiline
      compact
      control={control}
      name="body"
      testID="reply-body"
      label={t('inbox.reply')}
      trailing={
        <IconButton
          testID="reply-send"
          icon="send"
          tone="blue"
          variant="solid"
          label={t('inbox.send')}
          disabled={!hasText || formState.isSubmitting}
          onPress={() => void send()}
          className="m-1 self-end"
        />
      }
    />
  );
}
