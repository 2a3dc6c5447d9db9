import {Linking} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type OptionsCommon,
} from 'react-native-image-picker';

export type PhotoSource = 'camera' | 'gallery';
export type PickFailure = ErrorCode | 'cancelled';

/** A file on the phone, in the shape that React Native's `FormData` uploads. */
export interface LocalPhoto {
  uri: string;
  name: string;
  type: string;
}

export type PickResult = {photo: LocalPhoto; failure?: undefined} | {failure: PickFailure};

export interface PhotoPicker {
  /** iOS reports a denied camera as `cancelled`. */
  pickPhoto(source: PhotoSource): Promise<PickResult>;
  openPermissionSettings(): Promise<void>;
}

// The server keeps 512 px, so a smaller upload loses nothing. A quality below 1 makes iOS return JPEG.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1280,
  maxHeight: 1280,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const {assets, errorCode} = await (source === 'camera'
      ? launchCamera({...PICKER_OPTIONS, cameraType: 'front'})
      : launchImageLibrary(PICKER_OPTIONS));
    const asset = assets?.[0];
    return asset?.uri
      ? {photo: {uri: asset.uri, name: 'photo', type: asset.type ?? 'image/jpeg'}}
      : {failure: errorCode ?? 'cancelled'};
  },

  openPermissionSettings: () => Linking.openSettings(),
};
