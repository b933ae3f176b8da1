// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from './app/App';
import './app/services/backgroundPull';

registerRootComponent(App);
