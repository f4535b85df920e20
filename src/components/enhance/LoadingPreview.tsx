import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { DirectedView, Text, Thumbnail } from '@/components/ui';
import { useLocale } from '@/i18n';
import { radius, space, themedStyles, useTheme } from '@/theme';

/** The original, dimmed until `isDone`. It stays mounted under the result to avoid a flash while that loads. */
export function LoadingPreview({ uri, isDone }: { uri: string; isDone: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { direction } = useLocale();

  return (
    <Thumbnail uri={uri} style={styles.photo}>
      {!isDone && (
        <View style={styles.scrim}>
          <DirectedView direction={direction} style={styles.pill}>
            <ActivityIndicator aria-hidden color={colors.onPhotoPill} />
            <Text weight="semibold" color={colors.onPhotoPill} style={styles.label}>
              {t('enhance.working')}
            </Text>
          </DirectedView>
        </View>
      )}
    </Thumbnail>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  photo: { flex: 1, borderRadius: radius.photo },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    backgroundColor: colors.scrim,
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.photo,
    backgroundColor: colors.photoPill,
  },
  label: { flexShrink: 1 },
}));
