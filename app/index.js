import 'react-native-get-random-values';
// Hermes has no plural rules of its own.
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './src/App';

AppRegistry.registerComponent(name, () => App);
