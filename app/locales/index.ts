import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Fault } from '../../domain';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

const resources = { en: { translation: en }, de: { translation: de } };
export type Language = keyof typeof resources;

/** The first of these language tags that the app speaks, else English. */
export const firstSpoken = (tags: readonly string[]): Language =>
  tags.map((tag) => tag.split('-')[0] ?? '').find((code): code is Language => Object.hasOwn(resources, code)) ?? 'en';

/** For code outside components, such as notifications. Components call `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Texts end up in React Native's Text, never in markup.
  interpolation: { escapeValue: false },
});

/** A refusal in the user's language. A code from a newer server shows that server's message. */
export const faultText = ({ code, message, params }: Fault): string =>
  Object.hasOwn(en.faults, code) ? i18n.t(`faults.${code}`, { replace: params, defaultValue: message }) : message;

const isFault = (error: unknown): error is Fault =>
  error instanceof Error && typeof Reflect.get(error, 'code') === 'string';

/** For whatever a `catch` receives. */
export const errorText = (error: unknown): string => (isFault(error) ? faultText(error) : i18n.t('common.unexpected'));
