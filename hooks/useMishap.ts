import type { Snapshot } from '@/actions/runtime';
import { useRuntime, useSnapshot } from '@/context/runtime';

/** What the driver has yet to be told about the records, and the way to go on once told. */
export function useMishap(): [mishap: Snapshot['mishap'], dismiss: () => void] {
  const { state } = useRuntime();
  return [useSnapshot(({ mishap }) => mishap), () => state.update({ mishap: null })];
}
