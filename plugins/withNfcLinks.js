const { AndroidConfig, CodeGenerator, withAndroidManifest, withMainActivity } = require('expo/config-plugins');

const NFC_ACTION = 'android.nfc.action.NDEF_DISCOVERED';
const NFC_FEATURE = 'android.hardware.nfc';

const FORGET_OLD_LINK = `    // Android hands a restored activity its first intent again, which would repeat a shortcut.
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.data = null`;

const named = (name, more) => ({ $: { 'android:name': name, ...more } });
const holds = (elements, name) => elements?.some(({ $ }) => $['android:name'] === name);

/** `android.intentFilters` cannot say this, because Expo prefixes each action with `android.intent.action.`. */
function acceptTags(manifestFile, scheme) {
  const { manifest } = manifestFile;
  AndroidConfig.Permissions.ensurePermission(manifestFile, 'android.permission.NFC');

  // The permission alone would hide the app from phones without NFC.
  const features = (manifest['uses-feature'] ??= []);
  if (!holds(features, NFC_FEATURE)) features.push(named(NFC_FEATURE, { 'android:required': 'false' }));

  const filters = (AndroidConfig.Manifest.getMainActivityOrThrow(manifestFile)['intent-filter'] ??= []);
  if (filters.some(({ action }) => holds(action, NFC_ACTION))) return;
  filters.push({
    action: [named(NFC_ACTION)],
    category: [named('android.intent.category.DEFAULT')],
    data: [{ $: { 'android:scheme': scheme, 'android:host': 'shortcut' } }],
  });
}

/** Lets an NFC tag open a shortcut link on Android, and keeps Recents from opening it again. */
module.exports = (config) => {
  const withTags = withAndroidManifest(config, (mod) => {
    acceptTags(mod.modResults, config.scheme);
    return mod;
  });
  return withMainActivity(withTags, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_LINK,
      tag: 'forget-old-link',
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
};
