import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlowCard } from '@/components/art/GlowCard';
import { WinnerArt } from '@/components/art/WinnerArt';
import { Button, Text } from '@/components/ui';
import { useHistory } from '@/hooks/useHistory';
import { space } from '@/theme';

/** Takes the height that the screen has to spare, which brings its button down to the thumb. */
export function Invitation() {
  const { t } = useTranslation();
  const isNewcomer = useHistory().ids.length === 0;
  return (
    <GlowCard style={styles.card}>
      <WinnerArt style={styles.art} />
      <View style={styles.words}>
        <Text role="heading" variant="title" centered>
          {t('home.headline')}
        </Text>
        {isNewcomer && (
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
  card: { flexGrow: 1 },
  art: { flexGrow: 1, minHeight: 72 },
  words: { gap: space.xs },
});
