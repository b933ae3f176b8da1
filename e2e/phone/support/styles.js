// Stands for the app's style sheet. Under Jest, NativeWind registers no component by itself.
const { readFileSync } = require('node:fs');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');
require('react-native-css-interop/dist/runtime/components');

injectData(JSON.parse(readFileSync('node_modules/.cache/tth/phone-styles.json', 'utf8')));
