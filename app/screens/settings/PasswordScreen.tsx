import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS, passwordChangeSchema } from '../../../domain';
import { Banner, Button, Card, Checkbox, FormTextField, Screen } from '../../components';
import { toast } from '../../context/toast';
import { resolverFor } from '../../hooks/formResolver';
import { useNewPassword } from '../../hooks/useAccount';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { errorText } from '../../locales';

const resolver = resolverFor(passwordChangeSchema);

const FIELD_OF_FAULT: Record<string, 'currentPassword' | 'newPassword'> = {
  wrong_password: 'currentPassword',
  password_too_short: 'newPassword',
  password_too_long: 'newPassword',
};

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const sendPasswords = useNewPassword();
  const [showsPasswords, setShowsPasswords] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (passwords) => {
    try {
      await sendPasswords(passwords);
      toast({ message: t('settings.password.done'), tone: 'green' });
      leave();
    } catch (error) {
      setError(FIELD_OF_FAULT[Reflect.get(Object(error), 'code')] ?? 'root', { message: errorText(error) });
    }
  });
  const failure = formState.errors.root?.message;
  const secret = { control, secureTextEntry: !showsPasswords, autoCapitalize: 'none', autoCorrect: false } as const;

  return (
    <Screen
      title={t('settings.password.title')}
      footer={
        <Button
          testID="password-save"
          label={t('common.save')}
          busy={formState.isSubmitting}
          onPress={() => void save()}
        />
      }
    >
      {failure ? <Banner tone="red" message={failure} /> : null}
      <Card className="gap-4">
        <FormTextField
          {...secret}
          name="currentPassword"
          testID="password-current"
          label={t('settings.password.current')}
          autoComplete="current-password"
        />
        <FormTextField
          {...secret}
          name="newPassword"
          testID="password-new"
          label={t('settings.password.new')}
          hint={t('settings.password.hint', { min: LIMITS.passwordMinLength })}
          autoComplete="new-password"
        />
        <Checkbox label={t('settings.password.show')} checked={showsPasswords} onChange={setShowsPasswords} />
      </Card>
    </Screen>
  );
}
