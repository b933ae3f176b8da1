import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { confirmations } from '../context/confirm';
import { SHADOWS } from '../theme/tokens';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows what `confirm` and `primePermission` ask. */
export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const open = confirmations.useOpen();
  useEffect(() => confirmations.dismiss, []);
  if (!open) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), tone = 'blue', icon } = open.request;
  return (
    <Overlay label={title} place="centre" onClose={confirmations.dismiss}>
      <View
        testID="confirm-dialog"
        className="mb-8 w-[88%] max-w-sm shrink self-center rounded-[20px] bg-card"
        style={{ boxShadow: SHADOWS.raised }}
      >
        <ScrollView contentContainerClassName="items-center gap-2 px-5 pt-6">
          <IconCircle icon={icon ?? (tone === 'red' ? 'warning-outline' : 'help')} tone={tone} size={64} />
          <Text variant="title" role="heading" aria-level={2} className="mt-2 text-center">
            {title}
          </Text>
          {message ? (
            <Text color="muted" className="text-center">
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <View className="flex-row flex-wrap-reverse gap-3 p-5">
          <Button
            label={cancelLabel}
            tone="grey"
            variant="tinted"
            testID="confirm-no"
            className="max-w-full grow"
            onPress={confirmations.dismiss}
          />
          <Button
            label={confirmLabel}
            tone={tone}
            testID="confirm-yes"
            className="max-w-full grow"
            onPress={() => open.answer(true)}
          />
        </View>
      </View>
    </Overlay>
  );
}
