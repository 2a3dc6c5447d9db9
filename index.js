// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from '@/App';
import {createNativeServices} from '@/services/nativeServices';
import {name as appName} from './app.json';

const services = createNativeServices('http://localhost:3000');

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
