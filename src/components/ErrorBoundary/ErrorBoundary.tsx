import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {translate} from '@/i18n';
import {EmptyState} from '../EmptyState/EmptyState';
import {Screen} from '../Screen/Screen';
import {styles} from './styles';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that fail to render with a button that mounts them again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <View style={styles.content}>
          <EmptyState
            icon={TriangleAlert}
            title={translate('common.crashTitle')}
            message={translate('common.crashMessage')}
            action={{
              label: translate('common.backToHome'),
              onPress: () => this.setState({hasError: false}),
            }}
          />
        </View>
      </Screen>
    );
  }
}
