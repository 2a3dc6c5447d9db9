import {Share} from 'react-native';

export interface Sharing {
  shareText(text: string): Promise<void>;
}

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({message: text});
  },
};
