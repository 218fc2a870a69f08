import { keepMapSnapshot } from '@/actions/glances';
import { useRuntime } from '@/context/runtime';
import type { SessionRecord } from '@/domain/sessions';

/** The way to give the widget a picture of the active session's map. An ended one has no widget. */
export function useMapSnapshot(record: SessionRecord): ((pngBase64: string) => void) | undefined {
  const runtime = useRuntime();
  return record.session.endedAt === null ? (png) => keepMapSnapshot(runtime, record, png) : undefined;
}
