import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychainTokenStore} from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const SESSION = {profileId: 'ana', accessToken: 'access', refreshToken: 'refresh'};

it('reads the session that it wrote', async () => {
  setGenericPassword.mockImplementation(async (username, password, {service}) => {
    getGenericPassword.mockResolvedValue({username, password, service});
    return {service};
  });

  await keychainTokenStore.writeSession(SESSION);

  expect(await keychainTokenStore.readSession()).toEqual(SESSION);
});

it('reads null from an empty keychain', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychainTokenStore.readSession()).toBeNull();
});

it('rejects when the keychain refuses the write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychainTokenStore.writeSession(SESSION)).rejects.toThrow('keychain refused');
});
