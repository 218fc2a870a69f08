import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Inset, NO_INSET } from '@/components/map/layer';
import { MapPreview } from '@/components/map/MapPreview';
import { MissingPin } from '@/components/map/MissingPin';
import { pinOf, type SessionRecord } from '@/domain/sessions';

interface Props {
  record: SessionRecord;
  /** The height between the insets, which is the same with a pin and without. */
  height: number;
  inset?: Inset;
}

/** A session's map, or in its place how the search is going or why it failed. */
export function SessionMap({ record, height, inset = NO_INSET }: Props): ReactElement {
  return (
    <View style={{ height: inset.top + height + inset.bottom }} className="items-center overflow-hidden bg-ground">
      {pinOf(record.session) ? (
        <MapPreview record={record} height={height} inset={inset} />
      ) : (
        <View style={{ marginTop: inset.top, height }} className="justify-center self-stretch px-4">
          <MissingPin session={record.session} />
        </View>
      )}
    </View>
  );
}
