import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc, Pill, Tappable, Thumbnail } from '@/components/ui';
import { useLocale } from '@/i18n';
import { space, themedStyles } from '@/theme';

interface PhotoTileProps {
  uri: string;
  number: number;
  total: number;
  /** Past the free tier's limit. */
  isLocked: boolean;
  onOpen: () => void;
  onRemove: () => void;
}

export function PhotoTile({ uri, number, total, isLocked, onOpen, onRemove }: PhotoTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { format } = useLocale();

  return (
    <>
      <Tappable aria-label={t('picker.photo', { number, total })} onPress={onOpen} style={styles.tile}>
        <Thumbnail uri={uri} style={styles.tile}>
          {isLocked && <View style={[StyleSheet.absoluteFill, styles.veil]} />}
          <Pill
            small
            variant="badge"
            icon={isLocked ? 'lock-closed' : undefined}
            label={format.number(number)}
            style={styles.number}
          />
        </Thumbnail>
      </Tappable>
      <Tappable aria-label={t('picker.removePhoto', { number })} onPress={onRemove} style={styles.remove}>
        <IconDisc icon="close" side={24} strong />
      </Tappable>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { flex: 1 },
  veil: { backgroundColor: colors.scrim },
  number: { position: 'absolute', start: space.sm, bottom: space.sm },
  remove: { position: 'absolute', top: 0, end: 0, alignItems: 'flex-end', padding: space.sm },
}));
