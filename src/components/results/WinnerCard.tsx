import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { isCloseCall, retakeTopic } from '@/services/evidence/honestCalls';
import { computeCoverRegion } from '@/services/evidence/regions';
import { radius, space, themedStyles } from '@/theme';
import type { Comparison } from '@/types';

import { CaptionedRow } from './CaptionedRow';
import { EnhanceRow } from './EnhanceRow';
import { openPhoto } from './links';
import { PhotoOrigin } from './PhotoOrigin';
import { PhotoRegion } from './PhotoRegion';
import { WinnerPhoto } from './WinnerPhoto';

/** The winner with its reason and, where they apply, a retake tip and a link to an equally good runner-up. */
export function WinnerCard({ comparison }: { comparison: Comparison }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { photos, photoCount, myPickPhotoId } = comparison;
  const [winner, runnerUp] = photos;
  const topic = retakeTopic(photos);

  return (
    <Card style={styles.card}>
      <WinnerPhoto winner={winner} isMyPick={myPickPhotoId === winner.id} />
      <View style={styles.summary}>
        <Text variant="subheading">{winner.reason}</Text>
        <PhotoOrigin photo={winner} total={photoCount} />
      </View>
      {topic && (
        <View style={styles.section}>
          <CaptionedRow
            leading={
              <View style={[styles.tile, styles.iconTile]}>
                <Icon name="camera-outline" tone="accentText" />
              </View>
            }
            title={t('results.retakeTitle')}
            caption={t(`tips.${topic}`)}
          />
        </View>
      )}
      {isCloseCall(photos) && (
        <View style={styles.section}>
          <CaptionedRow
            leading={
              <PhotoRegion photo={runnerUp} region={computeCoverRegion(runnerUp, 1)} style={styles.tile} />
            }
            title={t('results.closeCallTitle')}
            caption={t('results.closeCall')}
            onPress={() => openPhoto(runnerUp)}
          />
        </View>
      )}
      <View style={styles.section}>
        <EnhanceRow photo={winner} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, borderRadius: radius.photo },
  summary: { gap: space.sm, padding: space.lg },
  section: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  tile: { width: space.huge, height: space.huge, borderRadius: radius.tile },
  iconTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentSoft },
}));
