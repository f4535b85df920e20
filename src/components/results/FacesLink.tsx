import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { FaceImage } from '@/components/faces/FaceImage';
import { Card } from '@/components/ui';
import { useFaceCrops } from '@/hooks/useFaceCrops';
import { radius, space, themedStyles } from '@/theme';
import type { ComparedPhoto, Comparison } from '@/types';

import { CaptionedRow } from './CaptionedRow';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIDE = 36;

/** Opens Faces side by side. Renders nothing for a comparison without subjects. */
export function FacesLink({ comparison: { id, photos } }: { comparison: Comparison }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const avatarPhoto = photos.find(({ subjects }) => subjects?.length);
  if (!avatarPhoto) return null;

  return (
    <Card style={styles.card}>
      <CaptionedRow
        leading={<Avatars photo={avatarPhoto} />}
        title={t('faces.title')}
        caption={t('faces.invitation')}
        onPress={() => router.navigate(`/faces/${id}`)}
      />
    </Card>
  );
}

/** All avatars come from one photo, because each photo costs a full-size decode. */
function Avatars({ photo }: { photo: ComparedPhoto }) {
  const styles = useStyles();
  const subjects = useMemo(() => photo.subjects?.slice(0, MAX_AVATAR_COUNT) ?? [], [photo]);
  const photosToCrop = useMemo(() => [{ ...photo, subjects }], [photo, subjects]);
  const crops = useFaceCrops(photosToCrop, PixelRatio.getPixelSizeForLayoutSize(AVATAR_SIDE));

  return (
    <View style={styles.avatars}>
      {subjects.map((subject) => (
        <View key={subject.person} style={styles.border}>
          <FaceImage
            photo={photo}
            subject={subject}
            cropUri={crops[photo.id]?.get(subject.person)}
            style={styles.avatar}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: 0 },
  avatars: { flexDirection: 'row', paddingStart: space.lg },
  border: { marginStart: -space.lg, padding: 2, borderRadius: radius.pill, backgroundColor: colors.card },
  avatar: { width: AVATAR_SIDE, height: AVATAR_SIDE, borderRadius: radius.pill },
}));
