import type {ApiImages} from './apiImages';
import type {ApiTransport} from './apiTransport';
import type {Connectivity} from './connectivity';
import type {KeyValueStorage} from './keyValueStorage';
import type {PhotoPicker} from './photoPicker';
import type {PushService} from './pushService';
import type {Sharing} from './sharing';
import type {TokenStore} from './tokenStore';

/** Everything that the app needs from the phone and the network. */
export interface Services {
  transport: ApiTransport;
  apiImages: ApiImages;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  photoPicker: PhotoPicker;
  push: PushService;
  sharing: Sharing;
}
