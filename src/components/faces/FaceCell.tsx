import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openPhoto } from '@/components/results/links';
import { Icon, Tappable } from '@/components/ui';
import { getBadges } from '@/services/evidence/faceGrid';
import { findSubject } from '@/services/evidence/regions';
import { radius, space, themedStyles } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { FaceImage } from './FaceImage';
import { useBadgeStyles } from './useBadgeStyles';

/** Three badges, the most that one face can have, then fit across a cell. */
const BADGE_FRACTION = 0.29;
const MAX_BADGE_SIDE = 32;

interface FaceCellProps {
  photo: ComparedPhoto;
  person: number;
  cropUri: string | undefined;
  /** Dims the thumbnail fallback, which would otherwise be mistaken for a blurry face. */
  isCropPending: boolean;
  side: number;
}

/**
 * One person in one photo. A press opens that photo, zoomed to the face. Memoized, because a grid of about
 * 100 cells renders again as each photo's crops arrive.
 */
export const FaceCell = memo(function FaceCell({
  photo,
  person,
  cropUri,
  isCropPending,
  side,
}: FaceCellProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const badgeStyles = useBadgeStyles();
  const subject = findSubject(photo, person);
  const badges = getBadges(photo, person);
  const badgeSide = Math.min(MAX_BADGE_SIDE, Math.round(side * BADGE_FRACTION));
  const iconSize = subject ? Math.round((badgeSide * 2) / 3) : badgeSide;
  const labelParts = [
    t('faces.face', { person, rank: photo.rank }),
    ...badges.map((badge) => t(`faces.badges.${badge}`)),
  ];

  return (
    <Tappable
      aria-label={labelParts.join(', ')}
      onPress={() => openPhoto(photo, person)}
      style={[styles.cell, { width: side, height: side }]}
    >
      {subject && (
        <FaceImage
          photo={photo}
          subject={subject}
          cropUri={cropUri}
          style={[StyleSheet.absoluteFill, isCropPending && styles.pending]}
        />
      )}
      {badges.includes('blink') && <View style={[StyleSheet.absoluteFill, styles.blinkOutline]} />}
      <View style={subject ? styles.corner : styles.centered}>
        {badges.map((badge) => {
          const { icon, tint } = badgeStyles[badge];
          return (
            <View
              key={badge}
              style={[
                styles.badge,
                { minWidth: badgeSide, minHeight: badgeSide, backgroundColor: tint.background },
              ]}
            >
              <Icon name={icon} size={iconSize} color={tint.text} />
            </View>
          );
        })}
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  cell: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.fill },
  pending: { opacity: 0.35 },
  blinkOutline: { borderWidth: 3, borderRadius: radius.tile, borderColor: colors.danger },
  corner: { position: 'absolute', bottom: space.xs, end: space.xs, flexDirection: 'row-reverse' },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
