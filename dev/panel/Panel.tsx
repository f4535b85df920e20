import './panel.css';

import { useWindowDimensions } from 'react-native';

import { useQuota } from '@/hooks/useQuota';
import { useUsageStore } from '@/store/usageStore';

import { useIsAccessDenied } from '../browser/access';
import { GalleryItems } from './GalleryItems';
import { SampleSets } from './SampleSets';
import { useIsPanelOpen } from './useIsPanelOpen';

/** The narrowest window that has room for the panel beside the centred app. */
const ROOM_BESIDE_APP = 960;

export function Panel() {
  const isBeside = useWindowDimensions().width >= ROOM_BESIDE_APP;
  const isOpen = useIsPanelOpen();
  const isAccessDenied = useIsAccessDenied();
  const { left, total } = useQuota();
  if (!isBeside && !isOpen) return null;

  return (
    <aside className={isBeside ? 'panel beside' : 'panel'} lang="en" dir="ltr" aria-label="Preview tools">
      <header className="row">
        <h2>Preview tools</h2>
        {!isBeside && <button onClick={() => useIsPanelOpen.setState(false)}>Close tools</button>}
      </header>
      <SampleSets />
      <section>
        <h3>Plan and access</h3>
        <div className="row">
          <span>Free runs used today: {total - left}</span>
          <button onClick={() => useUsageStore.setState(useUsageStore.getInitialState(), true)}>
            Reset quota
          </button>
        </div>
        <label className="row">
          Deny photo access
          <input
            type="checkbox"
            checked={isAccessDenied}
            onChange={({ target }) => useIsAccessDenied.setState(target.checked)}
          />
        </label>
        <p>
          Any key that starts with <code>TEST-</code> unlocks the paid tier.
        </p>
      </section>
      <GalleryItems />
    </aside>
  );
}
