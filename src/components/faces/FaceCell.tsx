import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openPhoto } from '@/components/results/links';
import { Icon, Tappable } from '@/components/ui';
import type { CropsByPhoto } from '@/hooks/useFaceCrops';
import { badgesOf } from '@/services/evidence/faceGrid';
import { subjectOf } from '@/services/evidence/places';
import { radius, space, themedStyles } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { FaceImage } from './FaceImage';
import { useBadgeLooks } from './useBadgeLooks';

interface FaceCellProps {
  photo: ComparedPhoto;
  person: number;
  crops: CropsByPhoto;
  side: number;
}

/** One person in one photo. It opens that photo, zoomed to them. */
export function FaceCell({ photo, person, crops, side }: FaceCellProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const looks = useBadgeLooks();
  const subject = subjectOf(photo, person);
  const badges = badgesOf(photo, person);
  const label = [
    t('faces.face', { person, rank: photo.rank }),
    ...badges.map((badge) => t(`faces.badges.${badge}`)),
  ];

  return (
    <Tappable
      aria-label={label.join(', ')}
      onPress={() => openPhoto(photo, person)}
      style={[styles.cell, { width: side, height: side }]}
    >
      {subject && <FaceImage photo={photo} subject={subject} crops={crops} style={StyleSheet.absoluteFill} />}
      {badges.includes('blink') && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
      <View style={subject ? styles.corner : styles.middle}>
        {badges.map((badge) => (
          <View key={badge} style={[styles.badge, { backgroundColor: looks[badge].tint.background }]}>
            <Icon name={looks[badge].icon} size={subject ? 14 : 22} color={looks[badge].tint.text} />
          </View>
        ))}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.fill },
  ring: { borderWidth: 3, borderRadius: radius.tile, borderColor: colors.accent },
  corner: { position: 'absolute', bottom: space.xs, end: space.xs, flexDirection: 'row-reverse', gap: 1 },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
