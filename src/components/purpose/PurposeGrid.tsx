import { PURPOSES, type Purpose } from '@winnow/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc, Tappable, Text, useHaptics, type IconName } from '@/components/ui';
import { useColumns } from '@/hooks/useColumns';
import { radius, space, themedStyles } from '@/theme';

const ICONS: Record<Purpose, IconName> = {
  social: 'share-social-outline',
  profile: 'person-circle-outline',
  selfie: 'camera-reverse-outline',
  story: 'phone-portrait-outline',
  dating: 'flame-outline',
  friends: 'people-outline',
  travel: 'airplane-outline',
  outfit: 'shirt-outline',
  couple: 'heart-outline',
  professional: 'briefcase-outline',
  event: 'balloon-outline',
  portrait: 'aperture-outline',
  landscape: 'image-outline',
  pet: 'paw-outline',
};

/** Points. A tile this wide holds the longest one-word purpose at the larger size. */
const ROOMY_TILE = 124;

export function PurposeGrid({ chosen, onChoose }: { chosen: Purpose; onChoose: (purpose: Purpose) => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const haptics = useHaptics();
  const { onLayout, cellWidth: width } = useColumns({ maxColumns: 3, gap: space.sm, hasText: true });
  const isRoomy = width >= ROOMY_TILE;

  return (
    <View role="radiogroup" aria-label={t('purpose.title')} onLayout={onLayout} style={styles.grid}>
      {width > 0 &&
        PURPOSES.map((purpose) => (
          <Tappable
            key={purpose}
            role="radio"
            aria-checked={purpose === chosen}
            aria-label={t(`purposes.${purpose}`)}
            onPress={() => {
              haptics.tick();
              onChoose(purpose);
            }}
            style={[styles.tile, isRoomy && styles.roomy, purpose === chosen && styles.chosen, { width }]}
          >
            <IconDisc icon={ICONS[purpose]} side={isRoomy ? 48 : 36} strong={purpose === chosen} />
            <Text variant={isRoomy ? 'small' : 'caption'} weight="medium" centered style={styles.label}>
              {t(`purposes.${purpose}`)}
            </Text>
          </Tappable>
        ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderRadius: radius.list,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  roomy: { gap: space.sm, paddingVertical: space.lg },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { alignSelf: 'stretch' },
}));
