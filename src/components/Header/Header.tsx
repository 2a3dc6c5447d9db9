import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {translate} from '@/i18n';
import {IconButton} from '../IconButton/IconButton';
import {Row} from '../Layout/Layout';
import {Text, type TextProps} from '../Text/Text';
import {styles} from './styles';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
}

interface HeaderProps extends TabHeaderProps {
  onBack: () => void;
  /** A form closes with a cross; a browsing screen goes back with a chevron. */
  isForm?: boolean;
}

/** As in the platforms' own bars, the title keeps its size, since the actions leave it no room to grow. */
function HeaderTitle(props: TextProps): ReactNode {
  return (
    <Text
      role="heading"
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.title}
      {...props}
    />
  );
}

export function HeaderBar({children}: PropsWithChildren): ReactNode {
  return (
    <Row gap="md" style={styles.bar}>
      {children}
    </Row>
  );
}

/** The header of a tab's first screen. Its children are the actions. */
export function TabHeader({title, children}: TabHeaderProps): ReactNode {
  return (
    <HeaderBar>
      <HeaderTitle variant="title">{title}</HeaderTitle>
      {children}
    </HeaderBar>
  );
}

/** The header of a pushed screen. Its children are the actions. */
export function Header({title, onBack, isForm, children}: HeaderProps): ReactNode {
  // Equally wide sides keep the title centred.
  const sideStyle = Children.toArray(children).length > 1 ? styles.wideSide : styles.side;
  return (
    <HeaderBar>
      <Row style={sideStyle}>
        <IconButton
          icon={isForm ? X : ChevronLeft}
          label={translate(isForm ? 'common.close' : 'common.back')}
          onPress={onBack}
        />
      </Row>
      <HeaderTitle variant="heading" isCentered>
        {title}
      </HeaderTitle>
      <Row style={[sideStyle, styles.actions]}>{children}</Row>
    </HeaderBar>
  );
}
