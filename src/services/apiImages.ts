import type {ImageSourcePropType} from 'react-native';

/** Lets an `Image` load a path of the API that needs the bearer token. */
export interface ApiImages {
  buildSource(path: string, accessToken: string): ImageSourcePropType;
}

export function createNativeApiImages(apiUrl: string): ApiImages {
  return {
    // On Android, React Native 0.86 sends the headers only if the source is an array.
    buildSource: (path, accessToken) => [
      {uri: apiUrl + path, headers: {Authorization: `Bearer ${accessToken}`}},
    ],
  };
}
