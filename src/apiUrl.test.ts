import {NativeModules} from 'react-native';
import {getApiUrl} from './apiUrl';

it.each(['localhost', '10.0.2.2', '192.168.1.20'])('finds the API beside Metro on %s', host => {
  const scriptURL = `http://${host}:8081/index.bundle?platform=ios&dev=true`;
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({scriptURL});

  expect(getApiUrl()).toBe(`http://${host}:3000`);
});
