// What Hermes lacks comes first. Expo's runtime adds TextDecoder, URL and structuredClone.
import 'expo';
import 'intl-pluralrules';
// Other imports run at their first use, but an alert can wake the app with no screen, and must find its handler.
import './device/notifier';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {phoneServices} from './device';

const PhoneApp = () => <App services={phoneServices} />;

AppRegistry.registerComponent(name, () => PhoneApp);
