import { useEffect } from 'react';

import { Failure } from '@/components/analyzing/Failure';
import { LeaveFlow } from '@/components/analyzing/LeaveFlow';
import { Progress } from '@/components/analyzing/Progress';
import { useHaptics } from '@/components/ui';
import { useRun } from '@/hooks/useRun';

const LAST_STAGE = { stage: 'ranking', photosDone: 0 } as const;

export default function AnalyzingScreen() {
  const { run, message, cancel } = useRun();
  const haptics = useHaptics();
  const isDone = run.status === 'done';

  // However the screen is left (Cancel, Back or a swipe), the run ends with it.
  useEffect(() => cancel, [cancel]);
  useEffect(() => {
    if (isDone) haptics.success();
  }, [isDone, haptics]);

  if (run.status === 'idle') return <LeaveFlow />;
  if (run.status === 'failed') return message && <Failure failure={run} {...message} />;
  return (
    <>
      <Progress {...(isDone ? LAST_STAGE : run)} />
      {isDone && <LeaveFlow comparisonId={run.comparisonId} />}
    </>
  );
}
