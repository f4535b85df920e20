import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlowCard } from '@/components/art/GlowCard';
import { WinnerArt } from '@/components/art/WinnerArt';
import { Button, Text } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useHistory } from '@/hooks/useHistory';
import { space } from '@/theme';

/** Grows to fill the free height of Home, which moves its button into thumb reach. */
export function Invitation() {
  const { t } = useTranslation();
  const { isTextLarge } = useAppSize();
  const isHistoryEmpty = useHistory().ids.length === 0;
  return (
    <GlowCard style={styles.card}>
      {!isTextLarge && <WinnerArt style={styles.art} />}
      <View style={styles.text}>
        <Text role="heading" variant="title" centered>
          {t('home.headline')}
        </Text>
        {isHistoryEmpty && (
          <Text variant="small" tone="textSecondary" centered>
            {t('home.pitch')}
          </Text>
        )}
      </View>
      <Button icon="images-outline" label={t('home.compare')} onPress={() => router.navigate('/picker')} />
    </GlowCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  art: { flexGrow: 1, minHeight: 72 },
  text: { gap: space.xs },
});
