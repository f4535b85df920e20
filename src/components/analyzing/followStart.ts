import { router } from 'expo-router';

import type { StartOutcome } from '@/store/runStore';

/** Goes to the screen that shows the run, or to the one that can clear what kept it from starting. */
export function followStart(outcome: StartOutcome): void {
  switch (outcome) {
    case 'started':
      return router.navigate('/analyzing');
    case 'quota_used':
      return router.navigate('/premium');
    case 'too_few':
    case 'too_many':
      return router.dismissTo('/picker');
    case 'already_running':
      return;
  }
}
