import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import { enclose, toCrop } from '../../domain';
import type { TextRecognizer } from './photo';

/** On Android it also reads print that lies on its side or its head, whose frames make no rows. */
function isTurned(lines: readonly TextLine[]): boolean {
  const long = lines.filter(({ text }) => text.length > 3);
  const turned = long.filter(
    ({ frame, cornerPoints }) =>
      (frame && frame.height > frame.width) || (cornerPoints && cornerPoints[1].x < cornerPoints[0].x),
  );
  return turned.length > long.length / 2;
}

/** ML Kit finds text on any ground, so it reads the whole photo, and what it finds is a check on the crop. */
export const textRecognizer: TextRecognizer = {
  passes: 1,
  checksCrop: true,
  prepare: () => undefined,

  async recognize(photo) {
    // On iOS a missing file is not a rejection but a crash.
    if (!new File(photo.uri).exists) throw new Error('The photo is gone.');
    const { blocks } = await TextRecognition.recognize(photo.uri);
    const lines = blocks.flatMap((block) => block.lines);
    // A pattern in the table can pass for a letter, but not for a word or a number.
    const frames = lines.flatMap(({ text, frame }) => (frame && /[a-z]{3}|\d[.,]?\d/i.test(text) ? [frame] : []));
    const margin = Math.min(photo.width, photo.height) * 0.02;
    return {
      lines: isTurned(lines) ? [] : lines.map(({ text, frame }) => ({ text, frame })),
      printArea: frames.length > 0 ? toCrop(frames.reduce(enclose), photo, margin) : undefined,
    };
  },
};
