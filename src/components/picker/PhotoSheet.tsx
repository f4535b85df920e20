import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow, Sheet, Thumbnail } from '@/components/ui';
import type { PickedPhoto } from '@/types';

interface PhotoSheetProps {
  photos: PickedPhoto[];
  id: string | undefined;
  onMove: (from: number, to: number) => void;
  onRemove: (id: string) => void;
  onClose: () => void;
}

/** A closer look at one photo, and the way to reorder without dragging. */
export function PhotoSheet({ photos, id, onMove, onRemove, onClose }: PhotoSheetProps) {
  const { t } = useTranslation();
  const index = photos.findIndex((photo) => photo.id === id);
  if (index < 0) return null;

  return (
    <Sheet visible title={t('picker.photo', { number: index + 1, total: photos.length })} onClose={onClose}>
      <Thumbnail uri={photos[index].uri} whole style={styles.photo} />
      <ListGroup>
        <ListRow
          icon="arrow-back"
          label={t('picker.moveEarlier')}
          accessory={null}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <ListRow
          icon="arrow-forward"
          label={t('picker.moveLater')}
          accessory={null}
          disabled={index === photos.length - 1}
          onPress={() => onMove(index, index + 1)}
        />
        <ListRow
          destructive
          icon="close-circle-outline"
          label={t('picker.remove')}
          accessory={null}
          onPress={() => onRemove(photos[index].id)}
        />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3 } });
