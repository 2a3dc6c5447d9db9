import {useContext, useEffect, useState, type ReactNode} from 'react';
import {Image} from 'react-native';
import {PhotoLoaderContext} from './PhotoLoaderContext';
import {styles} from './styles';

export function AvatarPhoto({photoKey}: {photoKey: string}): ReactNode {
  const loader = useContext(PhotoLoaderContext);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => setHasFailed(false), [loader?.retryKey]);

  if (!loader || hasFailed) {
    return null;
  }
  return (
    <Image
      testID="avatar-photo"
      source={loader.buildSource(photoKey)}
      onError={() => setHasFailed(true)}
      style={styles.photo}
    />
  );
}
