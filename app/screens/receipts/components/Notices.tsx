import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../components';
import { toastError } from '../../../context/toast';
import { useUnsentImages } from '../../../hooks/useReceiptImages';
import { openSystemSettings, useIsCameraRefused } from '../../../hooks/useScanner';
import { useScan } from '../useScan';

const IMAGE_NOTICES = [
  { status: 'unsaved', tone: 'amber' },
  { status: 'refused', tone: 'red' },
] as const;

/** What waits for the user: a photo that was never saved, an upload that was refused, a camera that is off. */
export function Notices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scan = useScan();
  const images = useUnsentImages();
  const isCameraRefused = useIsCameraRefused();
  // The scan that is open in the form is unsaved too.
  const isFocused = useIsFocused();

  return (
    <>
      {IMAGE_NOTICES.map(({ status, tone }) => {
        const found = images.filter((image) => image.status === status);
        const [first] = found;
        if (!first || !isFocused) return null;
        return (
          <Banner
            key={status}
            testID={`receipts-${status}`}
            tone={tone}
            title={t(`receipts.notice.${status}`, { count: found.length })}
            message={t(`receipts.notice.${status}Help`)}
          >
            <Button
              compact
              testID={`receipts-${status}-open`}
              tone={tone}
              label={t('receipts.notice.open')}
              onPress={() => navigation.navigate('Receipt', { id: first.id })}
            />
          </Banner>
        );
      })}
      {isCameraRefused && (
        <Banner
          testID="camera-refused"
          icon="camera-outline"
          title={t('receipts.camera.refused')}
          message={t('receipts.camera.wayOut')}
        >
          <Button
            compact
            testID="camera-settings"
            label={t('receipts.camera.settings')}
            onPress={() => openSystemSettings?.().catch(toastError)}
          />
          <Button compact testID="camera-import" label={t('receipts.camera.import')} onPress={() => scan('library')} />
        </Banner>
      )}
    </>
  );
}
