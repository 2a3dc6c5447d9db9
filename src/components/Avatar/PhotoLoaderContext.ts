import {createContext} from 'react';
import type {ImageSourcePropType} from 'react-native';

export interface PhotoLoader {
  buildSource: (photoKey: string) => ImageSourcePropType;
  /** A photo that failed to load is requested again when this changes. */
  retryKey: string;
}

/** Null while signed out. */
export const PhotoLoaderContext = createContext<PhotoLoader | null>(null);
