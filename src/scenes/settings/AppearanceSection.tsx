import {LANGUAGES} from '@tramline/domain';
import Languages from 'lucide-react-native/icons/languages';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {OptionList} from '@/components/OptionList/OptionList';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {Sheet} from '@/components/Sheet/Sheet';
import {translate} from '@/i18n';
import {ThemePicker} from './theme-picker/ThemePicker';
import type {SettingsViewModel} from './useSettingsViewModel';

const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export function AppearanceSection({viewModel}: {viewModel: SettingsViewModel}): ReactNode {
  const {preferences, languageSheet} = viewModel;
  const languageOptions = LANGUAGE_PREFERENCES.map(value => ({
    value,
    label: translate(`settings.languages.${value}`),
  }));
  return (
    <>
      <SectionHeader title={translate('settings.appearance')} />
      <ListGroup>
        <ThemePicker value={preferences.theme} onChange={viewModel.changeTheme} />
        <ListRow
          leading={<IconTile icon={Languages} />}
          title={translate('settings.language')}
          subtitle={translate(`settings.languages.${preferences.language}`)}
          onPress={languageSheet.open}
        />
      </ListGroup>
      <Sheet controller={languageSheet} title={translate('settings.language')}>
        <OptionList
          label={translate('settings.language')}
          options={languageOptions}
          value={preferences.language}
          onChange={viewModel.changeLanguage}
        />
      </Sheet>
    </>
  );
}
