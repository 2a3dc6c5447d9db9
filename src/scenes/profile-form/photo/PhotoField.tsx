import type {Player} from '@tramline/domain';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {Button} from '@/components/Button/Button';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column, Row} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {Sheet} from '@/components/Sheet/Sheet';
import {translate} from '@/i18n';
import {styles} from '../styles';
import {PickFailureCard} from './PickFailureCard';
import type {PhotoDraft} from './usePhotoDraft';

const SOURCES = [
  {source: 'camera', icon: Camera},
  {source: 'gallery', icon: ImageIcon},
] as const;

export function PhotoField({player, draft}: {player: Player; draft: PhotoDraft}): ReactNode {
  const {photoKey, pickedPhoto, sourceSheet} = draft;
  const sourceActions = SOURCES.map(({source, icon}) => ({
    icon,
    label: translate(`profile.photo.sources.${source}`),
    onPress: () => draft.pickPhoto(source),
  }));
  const editActions = [
    {icon: Camera, label: translate('profile.photo.change'), onPress: sourceSheet.open},
    {icon: Trash, label: translate('profile.photo.remove'), onPress: draft.clearPhoto},
  ];

  return (
    <>
      <Row gap="lg">
        <Avatar player={{...player, photoKey}} previewUri={pickedPhoto?.uri} size={88} />
        <Column gap="sm" style={styles.photoActions}>
          {(photoKey || pickedPhoto ? editActions : sourceActions).map(action => (
            <Button key={action.label} variant="secondary" size="small" {...action} />
          ))}
        </Column>
      </Row>
      <PickFailureCard draft={draft} />
      <Sheet controller={sourceSheet} title={translate('profile.photo.title')}>
        <ListGroup>
          {sourceActions.map(({icon, label, onPress}) => (
            <ListRow
              key={label}
              title={label}
              leading={<IconTile icon={icon} />}
              onPress={onPress}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
