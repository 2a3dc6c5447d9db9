import type {RequestError} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Column} from '@/components/Layout/Layout';
import {Logo} from '@/components/Logo/Logo';
import {Text} from '@/components/Text/Text';
import {translate, translateError} from '@/i18n';
import {useStyles} from './styles';

interface LaunchSceneProps {
  error?: RequestError;
  onRetry: () => void;
}

/** Continues the native launch screen until the stored state and the profile are loaded. */
export function LaunchScene({error, onRetry}: LaunchSceneProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xl" style={styles.screen}>
      <Logo size={96} />
      {error && (
        <>
          <Text role="alert" color="textMuted" isCentered>
            {translateError(error)}
          </Text>
          <Button label={translate('common.retry')} onPress={onRetry} style={styles.retry} />
        </>
      )}
    </Column>
  );
}
