import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { RuleError, signInSchema, type User } from '../../../domain';
import { Banner, Button, Card, FormTextField, IconButton } from '../../components';
import { resolverFor } from '../../hooks/formResolver';
import { canChooseServer, defaultServerAddress, signIn } from '../../hooks/useSession';
import { errorText } from '../../locales';
import { Welcome } from './components/Welcome';

const resolver = resolverFor(signInSchema.extend({ server: z.string() }));

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, submitBehavior: 'submit' } as const;

/** `expired` is the session that the server ended, whose unsynced data waits for the same user. */
export function SignInScreen({ expired }: { expired?: { server: string; user: User } }): ReactElement {
  const { t } = useTranslation();
  const server = expired?.server ?? defaultServerAddress;
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver,
    defaultValues: {
      server,
      workspaceId: expired?.user.workspaceId ?? '',
      email: expired?.user.email ?? '',
      password: '',
    },
  });
  const [showsServer, setShowsServer] = useState(server === '');
  const [showsPassword, setShowsPassword] = useState(false);

  const submit = handleSubmit(async ({ server: address, ...credentials }) => {
    try {
      await signIn(credentials, address);
    } catch (error) {
      const isAboutServer = error instanceof RuleError && error.field === 'server';
      if (isAboutServer) setShowsServer(true);
      setError(isAboutServer ? 'server' : 'root', { message: errorText(error) });
    }
  });
  const submitOnce = (): void => void (formState.isSubmitting || submit());
  const failure = formState.errors.root?.message;

  return (
    <Welcome title={t('common.appName')} subtitle={t('auth.subtitle')}>
      {expired && (
        <Banner tone="amber" icon="time-outline" title={t('auth.expired.title')} message={t('auth.expired.message')} />
      )}
      <Card className="gap-4">
        <FormTextField
          {...VERBATIM}
          control={control}
          name="workspaceId"
          testID="sign-in-workspace"
          label={t('auth.workspace')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          {...VERBATIM}
          control={control}
          name="email"
          testID="sign-in-email"
          label={t('auth.email')}
          inputMode="email"
          autoComplete="username"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          {...VERBATIM}
          control={control}
          name="password"
          testID="sign-in-password"
          label={t('auth.password')}
          secureTextEntry={!showsPassword}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitOnce}
          trailing={
            <IconButton
              variant="plain"
              icon={showsPassword ? 'eye-off-outline' : 'eye-outline'}
              label={t(showsPassword ? 'auth.hidePassword' : 'auth.showPassword')}
              onPress={() => setShowsPassword(!showsPassword)}
            />
          }
        />
        {showsServer && (
          <FormTextField
            {...VERBATIM}
            control={control}
            name="server"
            testID="sign-in-server"
            label={t('auth.server')}
            hint={t('auth.serverHint')}
            inputMode="url"
            returnKeyType="go"
            onSubmitEditing={submitOnce}
          />
        )}
        {failure ? <Banner tone="red" testID="sign-in-error" message={failure} /> : null}
        <Button
          testID="sign-in-submit"
          label={t('auth.signIn')}
          busy={formState.isSubmitting}
          onPress={submitOnce}
          className="mt-1"
        />
      </Card>
      {canChooseServer && !showsServer && (
        <Button
          compact
          variant="plain"
          icon="server-outline"
          label={t('auth.changeServer')}
          onPress={() => setShowsServer(true)}
          className="self-center"
        />
      )}
    </Welcome>
  );
}
