import { rightWinners } from '../../figures';
import type { Row, Suite } from '../../suite';

const FLOORS = {
  'blur-triplets': 0.98,
  'gopro-blur': 0.98,
  'lol-low-light': 0.98,
  'exposure-brackets': 0.96,
};

export const SERIES_SUITE: Suite = {
  name: 'blur-and-exposure',
  async run(context) {
    const rows: Row[] = [];
    for (const [setName, floor] of Object.entries(FLOORS)) {
      const accuracy = await rightWinners(context, setName, context.data.series(setName));
      rows.push({ measure: `Right winner, ${setName}`, ...accuracy, target: 0.98, floor });
    }
    return rows;
  },
};
