import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastMessage, {type ToastConfig} from 'react-native-toast-message';
import {translate} from '@/i18n';
import {Icon} from '../Icon/Icon';
import {Row} from '../Layout/Layout';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

const SUCCESS_DURATION_MS = 3_000;
const ERROR_DURATION_MS = 8_000;
/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 84;

interface ToastProps {
  message: string;
  isError: boolean;
  onRetry?: () => void;
}

function Toast({message, isError, onRetry}: ToastProps): ReactNode {
  const styles = useStyles();

  function handleRetry(): void {
    hideToast();
    onRetry?.();
  }

  return (
    <Row role="alert" gap="md" style={styles.toast}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color="background" />
      <Text variant="label" color="background" style={styles.message}>
        {message}
      </Text>
      {onRetry && (
        <Touchable hitSlop={4} onPress={handleRetry} style={styles.action}>
          <Text variant="label">{translate('common.retry')}</Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({isVisible, props}) => isVisible && <Toast {...props} />,
};

export function ToastHost(): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET}
    />
  );
}

function showToast(props: ToastProps): void {
  ToastMessage.show({
    type: 'app',
    props,
    visibilityTime: props.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(props.message);
}

export function showSuccessToast(message: string): void {
  showToast({message, isError: false});
}

export function showErrorToast(message: string, onRetry?: () => void): void {
  showToast({message, isError: true, onRetry});
}

export function hideToast(): void {
  ToastMessage.hide();
}
