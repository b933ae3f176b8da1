import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';

const { resolve } = createRequire(import.meta.url);

// A browser fetches only the one core that its processor can run.
const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js/dist/worker.min.js.LICENSE.txt',
  'tesseract.js-core/LICENSE',
  ...['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map((kind) => `tesseract.js-core/tesseract-core-${kind}.wasm.js`),
  ...['eng', 'deu'].map((language) => `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`),
];

/** Puts the browser build's text recognition on our own server, so that no photo or request goes elsewhere. */
export function copyRecognitionEngine(folder) {
  for (const file of FILES) cpSync(resolve(file), `${folder}/${basename(file)}`);
}
