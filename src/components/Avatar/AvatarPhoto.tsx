import {useContext, useState, type ReactNode} from 'react';
import {Image} from 'react-native';
import {PhotoLoaderContext} from './PhotoLoaderContext';
import {styles} from './styles';

export function AvatarPhoto({photoKey}: {photoKey: string}): ReactNode {
  const loader = useContext(PhotoLoaderContext);
  const [failedRetryKey, setFailedRetryKey] = useState<string>();
  if (!loader) {
    return null;
  }
  if (failedRetryKey !== undefined && failedRetryKey !== loader.retryKey) {
    setFailedRetryKey(undefined);
  }
  return (
    failedRetryKey === undefined && (
      <Image
        testID="avatar-photo"
        source={loader.buildSource(photoKey)}
        onError={() => setFailedRetryKey(loader.retryKey)}
        style={styles.photo}
      />
    )
  );
}
