import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconCircle, ProgressBar, Sheet, Text, Touchable } from '../../../components';
import { toastError } from '../../../context/toast';
import { useDesk, type PhotoDesk } from '../../../hooks/usePhotoDesk';
import { useIsCameraRefused, type PhotoSource } from '../../../hooks/useScanner';
import type { IconName } from '../../../theme/icons';
import { CropEditor } from './CropEditor';
import { Preview } from './Preview';

interface ToolProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
  testID: string;
}

function Tool({ icon, label, ...props }: ToolProps): ReactElement {
  return (
    <Touchable aria-label={label} className="items-center gap-1" {...props}>
      <IconCircle icon={icon} tone="amber" />
      <Text variant="caption" weight="medium" color="body" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Keeps its height from the start of the reading to its end, so that the fields below never move under a thumb. */
function ReadingStatus({ desk }: { desk: PhotoDesk }): ReactElement {
  const { t } = useTranslation();
  const { reading, progress, suggestion } = useDesk(desk, (state) => state);
  if (reading === 'running' || reading === 'none') {
    return (
      <View testID="receipt-reading" className="min-h-6 flex-row items-center gap-3 px-1">
        <Text variant="secondary">{t('receipts.reading.running')}</Text>
        <View className="flex-1">
          <ProgressBar share={Math.max(0.05, progress)} tone="amber" label={t('receipts.reading.running')} />
        </View>
      </View>
    );
  }
  const outcome = reading === 'failed' ? 'failed' : suggestion?.amount ? 'found' : 'nothing';
  const tone = outcome === 'found' ? 'green' : 'amber';
  return (
    <View testID="receipt-read" className="min-h-6 flex-row items-center gap-2 px-1">
      <Icon name={outcome === 'found' ? 'checkmark-circle' : 'create-outline'} size={18} color={tone} />
      <Text variant="secondary" color={tone} aria-live="polite" className="flex-1">
        {t(`receipts.reading.${outcome}`)}
      </Text>
    </View>
  );
}

interface PhotoCardProps {
  desk: PhotoDesk;
  isNew: boolean;
  isSaving: boolean;
  lack: 'elsewhere' | 'broken' | null;
  onRetake: (source: PhotoSource) => void;
}

export function PhotoCard({ desk, isNew, isSaving, lack, onRetake }: PhotoCardProps): ReactElement {
  const { t } = useTranslation();
  const photo = useDesk(desk, (state) => state.photo);
  const crop = useDesk(desk, (state) => state.crop);
  const isBusy = useDesk(desk, (state) => state.isOpening) || isSaving;
  const isChanged = useDesk(desk, (state) => state.isChanged);
  const isCameraRefused = useIsCameraRefused();
  const [isCropping, setIsCropping] = useState(false);
  const isUnready = isBusy || !photo;

  return (
    <Card shape="tile" padded={false} className="gap-3 p-3">
      <View className="flex-row gap-3">
        <Preview photo={photo ?? lack ?? 'loading'} crop={crop} />
        <View className="min-w-16 max-w-[40%] justify-around gap-2">
          <Tool
            testID="receipt-crop"
            icon="crop-outline"
            label={t('receipts.photo.crop')}
            disabled={isUnready}
            onPress={() => setIsCropping(true)}
          />
          <Tool
            testID="receipt-rotate"
            icon="refresh-outline"
            label={t('receipts.photo.rotate')}
            disabled={isUnready}
            onPress={() => desk.turn().catch(toastError)}
          />
          <Tool
            testID="receipt-retake"
            icon={isCameraRefused ? 'images-outline' : 'camera-outline'}
            label={t(isCameraRefused ? 'receipts.photo.replace' : 'receipts.photo.retake')}
            disabled={isBusy}
            onPress={() => onRetake(isCameraRefused ? 'library' : 'camera')}
          />
        </View>
      </View>
      {(isChanged || (isNew && !lack)) && <ReadingStatus desk={desk} />}
      <Sheet visible={isCropping} title={t('receipts.photo.crop')} scroll={false} onClose={() => setIsCropping(false)}>
        {photo && (
          <CropEditor
            key={photo.uri}
            photo={photo}
            crop={crop}
            onDone={(chosen) => {
              setIsCropping(false);
              if (chosen !== crop) desk.chooseCrop(chosen);
            }}
          />
        )}
      </Sheet>
    </Card>
  );
}
