import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import type { Crop } from '../../../../domain';
import { IconButton } from '../../../components';
import type { Photo } from '../../../hooks/useReceiptImages';
import { CroppedPhoto, fitInto, useLayoutSize } from './CroppedPhoto';
import { Stage } from './Stage';

const MOST_ZOOM = 6;
const STEP = 1.6;

interface Fingers {
  count: number;
  x: number;
  y: number;
  spread: number;
}

function fingersOf({ nativeEvent }: GestureResponderEvent): Fingers {
  const [one = nativeEvent, other = one] = nativeEvent.touches;
  return {
    count: nativeEvent.touches.length,
    x: (one.pageX + other.pageX) / 2,
    y: (one.pageY + other.pageY) / 2,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY),
  };
}

/** Pinch and drag, with buttons for one hand and for a mouse. */
export function ZoomView({ photo, crop }: { photo: Photo; crop: Crop }): ReactElement {
  const { t } = useTranslation();
  const [room, onLayout] = useLayoutSize();
  const [view, setView] = useState({ zoom: 1, x: 0, y: 0 });
  const fingers = useRef<Fingers | null>(null);
  const size = fitInto(room, photo, crop);

  function move(factor: number, dx = 0, dy = 0): void {
    setView((before) => {
      const zoom = Math.min(MOST_ZOOM, Math.max(1, before.zoom * factor));
      const held = (at: number, by: number, side: 'width' | 'height'): number => {
        const slack = Math.max(0, (size[side] * zoom - room[side]) / 2);
        return Math.min(slack, Math.max(-slack, (at * zoom) / before.zoom + by));
      };
      return { zoom, x: held(before.x, dx, 'width'), y: held(before.y, dy, 'height') };
    });
  }

  function follow(event: GestureResponderEvent): void {
    const [before, now] = [fingers.current, fingersOf(event)];
    fingers.current = now;
    if (before?.count === now.count)
      move(before.spread ? now.spread / before.spread : 1, now.x - before.x, now.y - before.y);
  }

  return (
    <View className="shrink">
      <Stage
        testID="receipt-zoom"
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => void (fingers.current = fingersOf(event))}
        onResponderMove={follow}
      >
        <View style={{ transform: [{ translateX: view.x }, { translateY: view.y }, { scale: view.zoom }] }}>
          <CroppedPhoto photo={photo} crop={crop} size={size} isZoomable />
        </View>
      </Stage>
      <View className="flex-row justify-center gap-4 p-3">
        <IconButton
          icon="remove"
          label={t('receipts.photo.zoomOut')}
          disabled={view.zoom === 1}
          onPress={() => move(1 / STEP)}
        />
        <IconButton
          icon="add"
          label={t('receipts.photo.zoomIn')}
          disabled={view.zoom === MOST_ZOOM}
          onPress={() => move(STEP)}
        />
      </View>
    </View>
  );
}
