import 'react-native-get-random-values';
// Hermes has no plural rules of its own.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './src/App';

AppRegistry.registerComponent(name, () => App);
