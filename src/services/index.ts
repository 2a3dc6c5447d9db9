import type {ApiTransport} from './apiTransport';
import type {Connectivity} from './connectivity';
import type {KeyValueStorage} from './keyValueStorage';
import type {PushService} from './pushService';
import type {Sharing} from './sharing';
import type {TokenStore} from './tokenStore';

/** Everything that the app needs from the phone and the network. */
export interface Services {
  transport: ApiTransport;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  push: PushService;
  sharing: Sharing;
}
