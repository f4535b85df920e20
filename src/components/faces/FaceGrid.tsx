import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import type { CropsByPhoto } from '@/hooks/useFaceCrops';
import { size, space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { ColumnHead } from './ColumnHead';
import { FaceCell } from './FaceCell';

interface FaceGridProps {
  photos: ComparedPhoto[];
  people: number[];
  crops: CropsByPhoto;
  side: number;
}

const GAP = space.sm;

/** With more across a small phone, eyes are too small to read. */
const MOST_COLUMNS = 4;

/** The side of a face, in points. Where the columns must scroll, the last in view is cut, to show it. */
export function faceSide(appWidth: number, photoCount: number, peopleCount: number): number {
  const across = (columns: number) => Math.floor((appWidth - 2 * size.pageMargin + GAP) / columns - GAP);
  const mustScroll = photoCount > MOST_COLUMNS;
  if (peopleCount === 1) return across(mustScroll ? 3 : 2);
  return across(mustScroll ? MOST_COLUMNS + 0.25 : photoCount);
}

/** A row a person and a column a photo. One person's row wraps, since the screen has room for large faces. */
export function FaceGrid({ photos, people, crops, side }: FaceGridProps) {
  const head = (photo: ComparedPhoto) => <ColumnHead key={photo.rank} rank={photo.rank} width={side} />;
  const cell = (photo: ComparedPhoto, person: number) => (
    <FaceCell key={photo.id} photo={photo} person={person} crops={crops} side={side} />
  );

  if (people.length === 1) {
    return (
      <ScrollView contentContainerStyle={[styles.row, styles.wrapped]}>
        {photos.map((photo) => (
          <View key={photo.id} style={styles.column}>
            {head(photo)}
            {cell(photo, people[0])}
          </View>
        ))}
      </ScrollView>
    );
  }

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} style={styles.fill}>
      <View style={styles.column}>
        <View style={styles.row}>{photos.map(head)}</View>
        <FlatList
          data={people}
          keyExtractor={String}
          renderItem={({ item }) => (
            <View style={styles.row}>{photos.map((photo) => cell(photo, item))}</View>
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
  rows: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: size.pageMargin },
  wrapped: { flexWrap: 'wrap' },
  column: { gap: GAP, paddingTop: GAP },
});
