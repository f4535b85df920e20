import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill, Tappable } from '@/components/ui';
import { placesOf } from '@/services/evidence/places';
import { size, space } from '@/theme';

import type { Viewer } from './useViewer';

/** A tag a flaw. Where the reply says where the flaw is, the tag highlights that place. */
export function FlawTags({ viewer: { photo, flaw: highlighted, highlight } }: { viewer: Viewer }) {
  const { t } = useTranslation();
  if (photo.flaws.length === 0) return null;

  return (
    <View style={styles.tags}>
      {photo.flaws.map((flaw) => {
        const label = t(`flaws.${flaw}`);
        const isOn = flaw === highlighted;
        return placesOf(photo, flaw).length > 0 ? (
          <Tappable
            key={flaw}
            role="switch"
            aria-checked={isOn}
            aria-label={label}
            accessibilityHint={t('photo.flawHint')}
            onPress={() => highlight(isOn ? undefined : flaw)}
            style={styles.tag}
          >
            <Pill variant={isOn ? 'accent' : 'soft'} icon="locate" label={label} />
          </Tappable>
        ) : (
          <View key={flaw} style={styles.tag}>
            <Pill label={label} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  tag: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
});
