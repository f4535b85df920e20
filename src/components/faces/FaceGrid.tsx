import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import type { CropsByPhoto } from '@/hooks/useFaceCrops';
import { size, space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { COLUMN_GAP } from './cellSize';
import { ColumnHeader } from './ColumnHeader';
import { FaceCell } from './FaceCell';

interface FaceGridProps {
  photos: ComparedPhoto[];
  people: number[];
  crops: CropsByPhoto;
  side: number;
}

/** One row per person and one column per photo. A single person's row wraps, which allows larger cells. */
export function FaceGrid({ photos, people, crops, side }: FaceGridProps) {
  const renderHeader = ({ rank }: ComparedPhoto) => <ColumnHeader key={rank} rank={rank} width={side} />;
  const renderCell = (photo: ComparedPhoto, person: number) => (
    <FaceCell
      key={photo.id}
      photo={photo}
      person={person}
      cropUri={crops[photo.id]?.get(person)}
      isCropPending={crops[photo.id] === undefined}
      side={side}
    />
  );

  if (people.length === 1) {
    return (
      <ScrollView contentContainerStyle={[styles.row, styles.wrapped]}>
        {photos.map((photo) => (
          <View key={photo.id} style={styles.column}>
            {renderHeader(photo)}
            {renderCell(photo, people[0])}
          </View>
        ))}
      </ScrollView>
    );
  }

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} style={styles.fill}>
      <View style={styles.column}>
        <View style={styles.row}>{photos.map(renderHeader)}</View>
        <FlatList
          data={people}
          keyExtractor={String}
          renderItem={({ item: person }) => (
            <View style={styles.row}>{photos.map((photo) => renderCell(photo, person))}</View>
          )}
          windowSize={3}
          style={styles.fill}
          contentContainerStyle={styles.rows}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { gap: space.md, paddingBottom: space.md },
  row: { flexDirection: 'row', columnGap: COLUMN_GAP, paddingHorizontal: size.pageMargin },
  wrapped: { flexWrap: 'wrap', rowGap: space.xs, paddingBottom: space.md },
  column: { gap: space.sm, paddingTop: space.sm },
});
