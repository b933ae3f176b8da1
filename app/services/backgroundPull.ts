import { getLocales } from 'expo-localization';
import { firstSpoken, i18n } from '../locales';
import { defineBackgroundTask } from '../platform/backgroundTask';
import { loadPreferences, preferences } from '../store/preferences';
import { pushChannelOf } from './push';
import { updateReminders } from './reminders';
import { sessions } from './thisDevice';

defineBackgroundTask(async () => {
  await Promise.all([loadPreferences(), sessions.start()]);
  const { session } = sessions;
  if (!session) return;
  const deviceTags = getLocales().map(({ languageTag }) => languageTag);
  await i18n.changeLanguage(firstSpoken([preferences.getState().language, ...deviceTags]));
  const channel = pushChannelOf(session);
  await session.flush();
  await Promise.all([channel.check(), updateReminders(session)]);
});
