import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, toastFailure, useHaptics } from '@/components/ui';
import { setMyPick } from '@/store/historyStore';
import { radius } from '@/theme';
import type { ComparedPhoto } from '@/types';

export function MyPickToggle({ photo, isMyPick }: { photo: ComparedPhoto; isMyPick: boolean }) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const toggleMyPick = () =>
    setMyPick(photo.comparisonId, isMyPick ? null : photo.id).then(
      haptics.tick,
      toastFailure(t('photo.pickNotSaved')),
    );

  return (
    <Button
      compact
      role="switch"
      aria-checked={isMyPick}
      variant={isMyPick ? 'primary' : 'secondary'}
      icon={isMyPick ? 'heart' : 'heart-outline'}
      label={t('results.myPick')}
      onPress={toggleMyPick}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({ toggle: { maxWidth: '100%', borderRadius: radius.photo } });
