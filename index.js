// What Hermes lacks comes first. Expo's runtime adds TextDecoder, URL and structuredClone.
import 'expo';
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {phoneServices} from './device';

const PhoneApp = () => <App services={phoneServices} />;

AppRegistry.registerComponent(name, () => PhoneApp);
