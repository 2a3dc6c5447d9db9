import Clock from 'lucide-react-native/icons/clock';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListRow} from '@/components/ListRow/ListRow';
import {translate} from '@/i18n';
import {formatTimeZone} from '@/i18n/groupText';

export function TimeZoneRow({timeZone}: {timeZone: string}): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={Clock} />}
      title={formatTimeZone(timeZone)}
      subtitle={translate('groups.timeZoneHint')}
    />
  );
}
