import { StyleSheet, View } from 'react-native';

import { Mark } from '@/components/art/Mark';
import { Invitation } from '@/components/home/Invitation';
import { PlanBadge } from '@/components/home/PlanBadge';
import { RecentComparisons } from '@/components/home/RecentComparisons';
import { useTabBarClearance } from '@/components/tabs/TabBar';
import { TabHeader } from '@/components/tabs/TabHeader';
import { Screen } from '@/components/ui';
import { useIsPremium } from '@/hooks/usePremium';
import { useServices } from '@/services/context';
import { space } from '@/theme';

export default function HomeScreen() {
  const { AdSlot } = useServices();
  const hasBanner = !useIsPremium() && AdSlot !== undefined;
  const clearance = useTabBarClearance();

  return (
    <>
      <Screen
        header={<TabHeader title="Winnow" mark={<Mark side={32} />} action={<PlanBadge />} />}
        contentStyle={{ paddingBottom: hasBanner ? space.sm : clearance }}
      >
        <Invitation />
        <RecentComparisons />
      </Screen>
      {hasBanner && (
        <View style={[styles.banner, { marginBottom: clearance }]}>
          <AdSlot />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { paddingTop: space.sm, paddingHorizontal: space.lg } });
