import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Choices } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import type { SessionRecord } from '@/domain/sessions';
import { COMMON_FLOORS, readFloor } from '@/domain/spot';
import { useMemoFields } from '@/hooks/useMemoFields';

import { PhotoStrip } from './PhotoStrip';

const FLOOR_OPTIONS = COMMON_FLOORS.map((floor) => [floor, floor] as const);

/** None of it is required, and each part saves itself. The note comes last because it alone grows. */
export function SpotFields({ record }: { record: SessionRecord }): ReactElement {
  const { floor, bay, note } = useMemoFields(record.session);
  // The field keeps what is being typed, while its reading is what is saved.
  const [typedFloor, setTypedFloor] = useState(floor.value);
  const changeFloor = (text: string): void => {
    setTypedFloor(text);
    floor.onChangeText(readFloor(text));
  };
  return (
    <>
      <Choices
        label="とめた階"
        options={FLOOR_OPTIONS}
        value={floor.value}
        onChange={(chosen) => {
          changeFloor(chosen === floor.value ? '' : chosen);
          floor.onBlur();
        }}
      />
      <View className="flex-row gap-2">
        <Field
          {...floor}
          label="階"
          placeholder="例 B4、9F"
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedFloor}
          onChangeText={changeFloor}
          className="flex-[2]"
        />
        <Field
          {...bay}
          label="車室番号"
          placeholder="例 C-12"
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-[3]"
        />
      </View>
      <PhotoStrip record={record} />
      <Field {...note} label="メモ" placeholder="例 赤い柱、エレベーターの近く" multiline />
    </>
  );
}
