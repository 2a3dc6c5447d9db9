import {MAX_SEARCH_LENGTH} from '@tramline/domain';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {translate} from '@/i18n';
import {InputBox, type InputBoxProps} from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const clearAction = {
    icon: X,
    label: translate('common.clearSearch'),
    onPress: () => props.onChangeText(''),
  };
  return (
    <InputBox
      icon={Search}
      placeholder={props.label}
      action={props.value ? clearAction : undefined}
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
      {...props}
    />
  );
}
