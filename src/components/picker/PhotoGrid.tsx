import { MAX_PHOTOS } from '@winnow/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button, Icon, Tappable, useAnnounce } from '@/components/ui';
import { useColumns } from '@/hooks/useColumns';
import { useSelection } from '@/hooks/useSelection';
import { radius, space, themedStyles, useTheme } from '@/theme';

import { DraggableCell } from './DraggableCell';
import { placeOf, slotDuring, type Move } from './gridLayout';
import { PhotoSheet } from './PhotoSheet';
import { PhotoTile } from './PhotoTile';

const GAP = space.sm;
/** Two rows of two tiles fit a 360 × 640 screen without scrolling. Larger sets use three columns. */
const MAX_TWO_COLUMN_PHOTOS = 4;

export function PhotoGrid({ isPicking, onAdd }: { isPicking: boolean; onAdd: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const announce = useAnnounce();
  const { colors } = useTheme();
  const { photos, limit, move, remove } = useSelection();
  const [openId, setOpenId] = useState<string>();
  const [drag, setDrag] = useState<Move>();

  const maxColumns = photos.length > MAX_TWO_COLUMN_PHOTOS ? 3 : 2;
  const { onLayout, columns, cellWidth: side } = useColumns({ maxColumns, gap: GAP });
  const grid = { columns, side, pitch: side + GAP };
  const gridHeight = Math.ceil(photos.length / columns) * grid.pitch - GAP;
  const isLastRowFull = photos.length % columns === 0;
  const canAddPhotos = photos.length < MAX_PHOTOS;
  const addTileOffset = placeOf(photos.length, grid);

  function movePhoto(from: number, to: number) {
    setDrag(undefined);
    if (from === to) return;
    move(from, to);
    announce(t('picker.moved', { number: to + 1, total: photos.length }));
  }

  function removePhoto(id: string) {
    setOpenId(undefined);
    remove(id);
    announce(t('picker.removed'));
  }

  return (
    <>
      <View testID="photo-grid" onLayout={onLayout} style={{ height: gridHeight }}>
        {side > 0 &&
          photos.map(({ id, uri }, index) => {
            const slot = slotDuring(drag, index);
            return (
              <DraggableCell
                key={id}
                slot={slot}
                count={photos.length}
                grid={grid}
                onHover={(to) => setDrag({ from: index, to })}
                onDrop={(to) => movePhoto(index, to)}
              >
                <PhotoTile
                  uri={uri}
                  number={slot + 1}
                  total={photos.length}
                  isLocked={slot >= limit}
                  onOpen={() => setOpenId(id)}
                  onRemove={() => removePhoto(id)}
                />
              </DraggableCell>
            );
          })}
        {side > 0 && canAddPhotos && !isLastRowFull && (
          <Tappable
            aria-label={t('picker.add')}
            aria-busy={isPicking}
            onPress={onAdd}
            style={[
              styles.add,
              { start: addTileOffset.along, top: addTileOffset.down, width: side, height: side },
            ]}
          >
            {isPicking ? (
              <ActivityIndicator aria-hidden color={colors.textSecondary} />
            ) : (
              <Icon name="add" size={32} tone="textSecondary" />
            )}
          </Tappable>
        )}
      </View>
      {canAddPhotos && isLastRowFull && (
        <Button variant="secondary" icon="add" label={t('picker.add')} busy={isPicking} onPress={onAdd} />
      )}
      <PhotoSheet
        photos={photos}
        id={openId}
        onMove={movePhoto}
        onRemove={removePhoto}
        onClose={() => setOpenId(undefined)}
      />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  add: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.fill,
  },
}));
