const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname } = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const OUTPUT = 'node_modules/.cache/tth/phone-styles.json';

/** Compiles the classes as Metro does for a phone, whose style engine is not the browser's. */
module.exports = () => {
  const tailwind = [require.resolve('tailwindcss/lib/cli'), '--input', 'app/theme/global.css'];
  const css = execFileSync(process.execPath, tailwind, {
    env: { ...process.env, NATIVEWIND_OS: 'native' },
    stdio: 'pipe',
  });
  mkdirSync(dirname(OUTPUT), { recursive: true });
  writeFileSync(
    OUTPUT,
    JSON.stringify(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 })),
  );
};
