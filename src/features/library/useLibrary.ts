import { useState } from 'react';
import { useToday } from '../../hooks/useRuntime';
import { useStored } from '../../hooks/useStored';
import { readLibrary } from '../../storage/library';

const FIRST_PAGE = 20;

/** Reads only as far as the learner has scrolled. */
export function useLibrary() {
  const today = useToday();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const read = useStored(
    ['library', today, limit],
    db => readLibrary(db, today, limit),
    { keepWhileKeyChanges: true },
  );

  function readMore() {
    const { entries = [], journeyCount = 0 } = read.data ?? {};
    // Each read starts from the top, so doubling keeps a scroll to the end linear.
    if (entries.length < journeyCount) setLimit(entries.length * 2);
  }

  return { read, readMore };
}
