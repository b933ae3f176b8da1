import pLimit from 'p-limit';
import type { Word, Worker } from 'tesseract.js';
import { flattenLight, measurePrint, type Crop, type GreyImage, type Size } from '../../domain';
import { drawGrey, loadImage, withinPixels } from './browserCanvas';
import type { Photo, TextRecognizer } from './photo';

/** The build copies the engine's files here. Nothing comes from another server. */
const ENGINE_FILES = '/app/ocr';
const SAMPLE_PIXELS = 1_500_000;
const MOST_PIXELS = 6_000_000;

/** Each errs in its own way. Blur joins the dots of a till's print, and stretch widens its narrow letters. */
const PASSES = [
  { letterHeight: 28, blur: 1.2, stretch: 1 },
  { letterHeight: 21, blur: 0.5, stretch: 1.1 },
  { letterHeight: 24, blur: 0.8, stretch: 1.35 },
  { letterHeight: 18, blur: 0, stretch: 1 },
] as const;

const oneAtATime = pLimit(1);
let starting: Promise<Worker> | undefined;
let reportProgress: ((share: number) => void) | undefined;

async function startEngine(): Promise<Worker> {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker(['eng', 'deu'], OEM.LSTM_ONLY, {
      workerPath: `${ENGINE_FILES}/worker.min.js`,
      corePath: ENGINE_FILES,
      langPath: ENGINE_FILES,
      workerBlobURL: false,
      logger: ({ status, progress }) => status === 'recognizing text' && reportProgress?.(progress),
      // When a language file cannot be fetched, this is all that is heard of it.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  // One block keeps a label and its distant amount on one line.
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return worker;
}

const engine = (): Promise<Worker> =>
  (starting ??= startEngine().catch((error: unknown) => {
    starting = undefined;
    throw error;
  }));

/** The receipt alone, level and evenly lit, with letters of the size that the engine reads best. */
async function cleanCopy(photo: Photo, crop: Crop, pass: (typeof PASSES)[number]): Promise<GreyImage> {
  const image = await loadImage(photo.uri);
  const sample = drawGrey(image, { crop, scale: withinPixels(SAMPLE_PIXELS) });
  const print = measurePrint(flattenLight(sample, Math.ceil(Math.sqrt(sample.data.length) / 100)));
  const enlargement = print ? pass.letterHeight / print.letterHeight : 1;
  const scale = ({ width, height }: Size): number =>
    Math.min((sample.width / width) * enlargement, Math.sqrt(MOST_PIXELS / (width * height)));
  const level = drawGrey(image, { ...pass, crop, scale, angle: -(print?.tilt ?? 0) });
  return flattenLight(level, Math.round(pass.letterHeight / 3));
}

/** The paper's edges and creases come out as doubtful scraps of a letter or two. */
const isPrint = ({ text, confidence }: Word): boolean => confidence > 50 || /\d|\w{3}/.test(text);

export const textRecognizer: TextRecognizer = {
  passes: PASSES.length,
  checksCrop: false,
  prepare: () => void engine().catch(() => undefined),

  recognize: (photo, receipt, pass, onProgress) =>
    oneAtATime(async () => {
      const [worker, copy] = await Promise.all([engine(), cleanCopy(photo, receipt, PASSES[pass] ?? PASSES[0])]);
      const greymap = new Blob([`P5 ${copy.width} ${copy.height} 255\n`, copy.data.slice()]);
      reportProgress = onProgress;
      const { data } = await worker.recognize(greymap, {}, { blocks: true, text: false });
      const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
      return {
        lines: lines.map(({ words, bbox: { x0, y0, x1, y1 } }) => ({
          text: words
            .filter(isPrint)
            .map(({ text }) => text)
            .join(' '),
          frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
        })),
      };
    }),
};
