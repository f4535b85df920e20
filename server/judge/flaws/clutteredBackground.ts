import { ramp } from '../../numbers';
import { clutterOf } from '../bodies/clutter';
import { FLAGGED, steadied, takesOf } from '../bodies/steady';
import { showsPeople, type Check, type Shot } from '../shot';

/** A furnished room stays under the first; a shop, a workbench or a laden table passes the second. */
const LIVED_IN = 0.3;
const CRAMMED = 0.4;
/** The background's busyness has already cost it about 30 by here. */
const POINTS = 12;

export const clutteredBackground: Check = (shot, set) => {
  const { backdrop } = shot.bodies;
  if (!backdrop || !showsPeople(shot)) return [];
  const evidence = (take: Shot) => ramp(clutterOf(take, set), LIVED_IN, CRAMMED);
  const own = evidence(shot);
  const isCluttered = own > 0 && steadied(own, takesOf(shot, set).map(evidence)) >= FLAGGED;
  return isCluttered ? [{ cause: 'cluttered', points: POINTS, box: backdrop.box }] : [];
};
