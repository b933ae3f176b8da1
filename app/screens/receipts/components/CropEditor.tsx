import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dragCrop, WHOLE_PHOTO, type Crop, type Handle, type Size } from '../../../../domain';
import { Button } from '../../../components';
import type { Photo } from '../../../hooks/useReceiptImages';
import { CroppedPhoto, fitInto, useLayoutSize } from './CroppedPhoto';
import { Stage } from './Stage';

const GRIP = 44;
/** How far a screen reader's swipe moves an edge. */
const NUDGE = 0.05;

// The corners come last, so that they lie on top where a narrow crop crowds the handles.
const HANDLES = {
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  topLeft: { x: -1, y: -1 },
  topRight: { x: 1, y: -1 },
  bottomLeft: { x: -1, y: 1 },
  bottomRight: { x: 1, y: 1 },
} as const satisfies Record<string, Handle>;
type HandleName = keyof typeof HANDLES;

interface GripProps {
  name: HandleName;
  crop: Crop;
  /** The photo's size on the screen. */
  size: Size;
  onChange: (crop: Crop) => void;
}

function Grip({ name, crop, size, onChange }: GripProps): ReactElement {
  const { t } = useTranslation();
  const handle = HANDLES[name];
  const start = useRef({ crop, pageX: 0, pageY: 0 });
  const x = crop.left + (crop.width * (handle.x + 1)) / 2;
  const y = crop.top + (crop.height * (handle.y + 1)) / 2;
  const shape = !handle.x ? 'h-2.5 w-7' : !handle.y ? 'h-7 w-2.5' : 'h-5 w-5';
  return (
    <View
      testID={`crop-${name}`}
      accessible
      role="slider"
      aria-label={t(`receipts.crop.${name}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((handle.y ? y : x) * 100)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const by = nativeEvent.actionName === 'increment' ? NUDGE : -NUDGE;
        onChange(dragCrop(crop, handle, by, by));
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => void (start.current = { crop, pageX, pageY })}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
        const from = start.current;
        onChange(dragCrop(from.crop, handle, (pageX - from.pageX) / size.width, (pageY - from.pageY) / size.height));
      }}
      className="absolute items-center justify-center"
      style={{ left: x * size.width, top: y * size.height, width: GRIP, height: GRIP }}
    >
      <View className={`rounded-full border-2 border-amber-solid bg-amber-accent ${shape}`} />
    </View>
  );
}

export function CropEditor(props: { photo: Photo; crop: Crop; onDone: (crop: Crop) => void }): ReactElement {
  const { t } = useTranslation();
  const { photo } = props;
  const [crop, setCrop] = useState(props.crop);
  const [room, onLayout] = useLayoutSize();
  const size = fitInto({ width: room.width - GRIP, height: room.height - GRIP }, photo, WHOLE_PHOTO);
  const kept = { width: crop.width * size.width, height: crop.height * size.height };
  const place = { left: GRIP / 2 + crop.left * size.width, top: GRIP / 2 + crop.top * size.height };

  return (
    <View className="shrink">
      <Stage onLayout={onLayout}>
        {/* The padding keeps the handles inside their parent, outside which Android delivers no touch. */}
        <View style={{ padding: GRIP / 2 }}>
          <View className="opacity-40">
            <CroppedPhoto photo={photo} crop={WHOLE_PHOTO} size={size} />
          </View>
          <View className="absolute" style={place}>
            <CroppedPhoto photo={photo} crop={crop} size={kept} />
            <View className="absolute inset-0 rounded border-2 border-amber-accent" />
          </View>
          {(Object.keys(HANDLES) as HandleName[]).map((name) => (
            <Grip key={name} name={name} crop={crop} size={size} onChange={setCrop} />
          ))}
        </View>
      </Stage>
      <View className="flex-row flex-wrap gap-3 p-4">
        <Button
          testID="crop-whole"
          tone="grey"
          variant="tinted"
          label={t('receipts.crop.whole')}
          className="grow"
          onPress={() => setCrop(WHOLE_PHOTO)}
        />
        <Button testID="crop-done" label={t('common.done')} className="grow" onPress={() => props.onDone(crop)} />
      </View>
    </View>
  );
}
