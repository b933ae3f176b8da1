/* eslint-disable @typescript-eslint/no-require-imports -- sharp is loaded only by the tests that take a photo */
import { disk } from './files';

const unasked = () => ({
  permission: { status: 'undetermined', granted: false, canAskAgain: true },
  /** How the user answers the system's prompt. */
  allows: true,
  /** What the camera or the library hands over next: `{ bytes, extension }`, or null for backing out. */
  photo: null,
  /** Android destroys the activity while the camera is open. */
  destroysActivity: false,
  pendingResult: null,
  /** A promise that the image tools wait for before they open a file. */
  decoding: null,
  /** ML Kit, given the pixel size of the file that it is asked to read. */
  recognize: async (_size) => ({ text: '', blocks: [] }),
});

export const camera = unasked();
afterEach(() => void Object.assign(camera, unasked()));

let count = 0;
function temporary(bytes, extension) {
  const uri = `file:///cache/${++count}.${extension}`;
  disk.files.set(uri, bytes);
  return uri;
}

async function pick() {
  if (!camera.photo) return { canceled: true, assets: null };
  const uri = temporary(camera.photo.bytes, camera.photo.extension ?? 'jpg');
  const result = { canceled: false, assets: [{ uri, width: 0, height: 0, type: 'image' }] };
  if (!camera.destroysActivity) return result;
  camera.pendingResult = result;
  return new Promise(() => {});
}

export const imagePicker = {
  getCameraPermissionsAsync: async () => camera.permission,
  async requestCameraPermissionsAsync() {
    const { allows } = camera;
    return (camera.permission = { status: allows ? 'granted' : 'denied', granted: allows, canAskAgain: allows });
  },
  // iOS rejects, and does not prompt.
  launchCameraAsync: () =>
    camera.permission.granted ? pick() : Promise.reject(new Error('Missing camera permission')),
  launchImageLibraryAsync: pick,
  async getPendingResultAsync() {
    const { pendingResult } = camera;
    camera.pendingResult = null;
    return pendingResult;
  },
};

const sharp = (...input) => require('sharp')(...input);
const pixelsOf = (pipeline) => pipeline.raw().toBuffer({ resolveWithObject: true });
const reopen = ({ data, info: { width, height, channels } }) => sharp(data, { raw: { width, height, channels } });

/** expo-image-manipulator on real pixels: upright on load, and saved from the bitmap alone. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let bitmap = Promise.resolve(camera.decoding).then(() => pixelsOf(sharp(disk.files.get(uri)).rotate()));
      const step = (change) => void (bitmap = bitmap.then((pixels) => pixelsOf(change(reopen(pixels)))));
      return {
        crop: ({ originX, originY, ...size }) =>
          step((image) => image.extract({ left: originX, top: originY, ...size })),
        resize: ({ width, height }) => step((image) => image.resize(width, height, { fit: 'fill' })),
        rotate: (degrees) => step((image) => image.rotate(degrees)),
        release() {},
        async renderAsync() {
          const pixels = await bitmap;
          const { width, height } = pixels.info;
          const saveAsync = async ({ format, compress }) => {
            const bytes = await reopen(pixels)
              .toFormat(format, { quality: compress * 100 })
              .toBuffer();
            return { uri: temporary(bytes, 'jpg'), width, height };
          };
          return { width, height, saveAsync, release() {} };
        },
      };
    },
  },
};

/** The native half of the ML Kit wrapper. The wrapper's own code runs. */
export const nativeTextRecognition = {
  recognize: async (uri) => camera.recognize(await sharp(disk.files.get(uri)).metadata()),
};

/** `Image.getSize`, whose native half jest-expo mocks in a form that React Native no longer calls. */
export const imageSize = (uri, success, failure) =>
  Promise.resolve()
    .then(() => sharp(disk.files.get(uri)).metadata())
    .then(({ width, height }) => success(width, height), failure);
