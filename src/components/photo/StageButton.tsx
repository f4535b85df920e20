import { View } from 'react-native';

import { Icon, Tappable, type IconName } from '@/components/ui';
import { radius, space, themedStyles, useTheme } from '@/theme';

interface StageButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** An icon button over the photo. Its disc is smaller than its touch target, to cover less of the photo. */
export function StageButton({ icon, label, onPress }: StageButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.disc}>
        <Icon name={icon} size={18} color={colors.onPhotoBadge} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: space.xxxl,
    height: space.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.photoBadge,
  },
}));
