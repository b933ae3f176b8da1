import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useSignOut } from '../../../hooks/useSignOut';

export function SignOutButton({ variant = 'tinted' }: { variant?: 'tinted' | 'plain' }): ReactElement {
  const { t } = useTranslation();
  const { isSigningOut, askToSignOut } = useSignOut();
  return (
    <Button
      testID="sign-out"
      tone="red"
      variant={variant}
      icon="log-out-outline"
      label={t('auth.signOut.action')}
      busy={isSigningOut}
      onPress={askToSignOut}
    />
  );
}
