import Info from 'lucide-react-native/icons/info';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {SwitchRow} from '@/components/SwitchRow/SwitchRow';
import {translate} from '@/i18n';
import {formatFixtureContext} from '@/i18n/seasonText';
import {useFixtureSummary} from '../shared/useFixtureSummary';
import {useIsCompactWidth} from '../shared/useIsCompactWidth';
import type {FixtureLink} from './useFixtureLink';

export function FixtureLinkRow({link}: {link: FixtureLink}): ReactNode {
  const fixture = useFixtureSummary(link.offeredFixtureId);
  const isCompact = useIsCompactWidth();
  const isLinked = link.fixtureId !== null;

  if (link.offeredFixtureId === null) {
    return (
      link.wasRejected && (
        <Banner tone="info" icon={Info} message={translate('barrage.link.removed')} />
      )
    );
  }
  return (
    <ListGroup>
      <SwitchRow
        leading={!isCompact && <IconTile icon={Trophy} tone={isLinked ? 'primary' : 'neutral'} />}
        title={translate('barrage.link.title')}
        subtitle={fixture && formatFixtureContext(fixture)}
        isOn={isLinked}
        onChange={link.setLinked}
      />
    </ListGroup>
  );
}
