import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {CourtLines} from './CourtLines';
import {useStyles} from './styles';
import {IsOnCourtContext} from './useToneColors';

interface CourtCardProps extends ViewProps {
  courtWidth?: number;
}

/** The green card with court lines. A screen has at most one. */
export function CourtCard({
  courtWidth = 300,
  style,
  children,
  ...props
}: CourtCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      <View aria-hidden style={styles.clip}>
        <View style={styles.lines}>
          <CourtLines width={courtWidth} color="courtLine" />
        </View>
      </View>
      <IsOnCourtContext value>{children}</IsOnCourtContext>
    </View>
  );
}
