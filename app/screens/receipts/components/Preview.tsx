import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WHOLE_PHOTO, type Crop } from '../../../../domain';
import { Icon, IconCircle, Loading, Sheet, Text, Touchable } from '../../../components';
import type { Photo } from '../../../hooks/useReceiptImages';
import { CroppedPhoto, fitInto, useLayoutSize } from './CroppedPhoto';
import { ZoomView } from './ZoomView';

const FRAME = 'min-h-56 flex-1 items-center justify-center overflow-hidden rounded-lg bg-grey-tint';
const PADDING = 8;

export const LACK_ICONS = {
  elsewhere: 'phone-portrait-outline',
  offline: 'cloud-offline-outline',
  broken: 'alert-circle-outline',
} as const;

interface PreviewProps {
  photo: Photo | 'loading' | keyof typeof LACK_ICONS;
  crop?: Crop;
}

/** The whole receipt, small. A tap opens it large. */
export function Preview({ photo, crop = WHOLE_PHOTO }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const [room, onLayout] = useLayoutSize();
  const [isZoomed, setIsZoomed] = useState(false);

  if (typeof photo === 'string') {
    return (
      <View key="lack" className={`${FRAME} gap-2 p-4`}>
        {photo === 'loading' ? (
          <Loading />
        ) : (
          <>
            <Icon name={LACK_ICONS[photo]} size={32} color={photo === 'broken' ? 'red' : 'muted'} />
            <Text variant="secondary" color="body" className="text-center">
              {t(`receipts.photo.${photo}`)}
            </Text>
          </>
        )}
      </View>
    );
  }
  const size = fitInto({ width: room.width - 2 * PADDING, height: room.height - 2 * PADDING }, photo, crop);
  return (
    <View key="photo" className={FRAME} onLayout={onLayout}>
      <Touchable
        testID="receipt-photo"
        aria-label={t('receipts.photo.zoom')}
        className="absolute inset-0 items-center justify-center"
        onPress={() => setIsZoomed(true)}
      >
        <CroppedPhoto photo={photo} crop={crop} size={size} />
        <View className="absolute bottom-2 right-2">
          <IconCircle icon="expand-outline" tone="grey" solid size={32} />
        </View>
      </Touchable>
      <Sheet visible={isZoomed} title={t('receipts.one')} scroll={false} onClose={() => setIsZoomed(false)}>
        <ZoomView photo={photo} crop={crop} />
      </Sheet>
    </View>
  );
}
