// What Hermes lacks comes first. Expo's runtime adds TextDecoder, URL and structuredClone.
import 'expo';
// Other imports run at their first use, which is too late for these two. An alert can wake the app with no screen,
// and must find its handler. The last run's files must be swept before this one makes any.
import './device/notifier';
import './device/scratch';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {phoneServices} from './device';

const PhoneApp = () => <App services={phoneServices} />;

AppRegistry.registerComponent(name, () => PhoneApp);
