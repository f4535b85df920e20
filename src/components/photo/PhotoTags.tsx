import type { ContentType } from '@winnow/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill, Tappable, type IconName } from '@/components/ui';
import { getFlawBoxes } from '@/services/evidence/regions';
import { size, space } from '@/theme';

import type { Viewer } from './useViewer';

const CONTENT_ICONS: Record<ContentType, IconName> = {
  single: 'person-outline',
  group: 'people-outline',
  landscape: 'image-outline',
  pet: 'paw-outline',
  object: 'cube-outline',
};

/** One tag per flaw, then the content type. A flaw that has boxes toggles their highlight. */
export function PhotoTags({ viewer: { photo, highlightedFlaw, toggleHighlight } }: { viewer: Viewer }) {
  const { t } = useTranslation();

  return (
    <View style={styles.tags}>
      {photo.flaws.map((flaw) => {
        const label = t(`flaws.${flaw}`);
        const isHighlighted = flaw === highlightedFlaw;
        return getFlawBoxes(photo, flaw).length > 0 ? (
          <Tappable
            key={flaw}
            role="switch"
            aria-checked={isHighlighted}
            aria-label={label}
            accessibilityHint={t('photo.flawHint')}
            onPress={() => toggleHighlight(flaw)}
            style={styles.tag}
          >
            <Pill variant={isHighlighted ? 'accent' : 'soft'} icon="locate" label={label} />
          </Tappable>
        ) : (
          <View key={flaw} style={styles.tag}>
            <Pill label={label} />
          </View>
        );
      })}
      <View style={styles.tag}>
        <Pill icon={CONTENT_ICONS[photo.contentType]} label={t(`contentTypes.${photo.contentType}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  tag: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
});
