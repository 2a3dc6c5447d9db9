import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {translate} from '@/i18n';
import {useTheme} from '@/theme';
import {Button} from '../Button/Button';
import {Column} from '../Layout/Layout';
import {Text} from '../Text/Text';
import {styles} from './styles';

export interface PageFooterProps {
  /** Why the next page is not loading. Without it, the footer shows progress. */
  message?: string;
  onRetry: () => void;
}

/** Ends a list that has more pages. */
export function PageFooter({message, onRetry}: PageFooterProps): ReactNode {
  const {colors} = useTheme();
  if (!message) {
    return (
      <ActivityIndicator
        aria-label={translate('common.loadingMore')}
        color={colors.primaryText}
        style={styles.footer}
      />
    );
  }
  return (
    <Column gap="sm" style={styles.footer}>
      <Text variant="caption" color="textMuted" isCentered>
        {message}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={translate('common.retry')}
        onPress={onRetry}
      />
    </Column>
  );
}
