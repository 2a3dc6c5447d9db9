import {NativeModules} from 'react-native';
import release from '../release.json';

const DEV_API_PORT = 3000;

/** A debug build finds the API on the machine that serves its JavaScript. */
export function getApiUrl(): string {
  if (!__DEV__) {
    return release.apiUrl;
  }
  const {scriptURL}: {scriptURL: string} = NativeModules.SourceCode.getConstants();
  return scriptURL.replace(/:\d+\/.*/, `:${DEV_API_PORT}`);
}
