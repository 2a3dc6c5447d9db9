// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {getApiUrl} from '@/apiUrl';
import {App} from '@/App';
import {createNativeServices} from '@/services/nativeServices';
import {name as appName} from './app.json';

const services = createNativeServices(getApiUrl());

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
