import { useState, type ReactElement } from 'react';
import { Image, View, type LayoutChangeEvent } from 'react-native';
import type { Crop, Size } from '../../../../domain';
import type { Photo } from '../../../hooks/useReceiptImages';

export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [size, ({ nativeEvent: { layout } }) => setSize(layout)];
}

/** The size at which the cropped part of a photo just fits into `room`. */
export function fitInto(room: Size, photo: Size, crop: Crop): Size {
  const [width, height] = [photo.width * crop.width, photo.height * crop.height];
  const scale = Math.max(0, Math.min(room.width / width, room.height / height));
  return { width: width * scale, height: height * scale };
}

interface CroppedPhotoProps {
  photo: Photo;
  crop: Crop;
  size: Size;
  /** Android otherwise decodes a file only as finely as `size` needs, and small print stays blurred when enlarged. */
  isZoomable?: boolean;
}

/** Crops by layout alone, so that a new crop shows at once. */
export function CroppedPhoto({ photo, crop, size, isZoomable }: CroppedPhotoProps): ReactElement {
  const [width, height] = [size.width / crop.width, size.height / crop.height];
  return (
    <View aria-hidden className="pointer-events-none overflow-hidden rounded" style={size}>
      <Image
        source={{ uri: photo.uri }}
        resizeMode="stretch"
        resizeMethod={isZoomable ? 'none' : 'auto'}
        fadeDuration={0}
        style={{ position: 'absolute', width, height, left: -crop.left * width, top: -crop.top * height }}
      />
    </View>
  );
}
