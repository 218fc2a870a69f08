import { type ReactElement, useState } from 'react';

import { ReviewFrame, type ReviewProps, WhenRead } from '@/components/scan/ReviewFrame';
import { TimeChangeFields } from '@/components/session/TimeChangeFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import type { SessionRecord } from '@/domain/sessions';
import { readTicket } from '@/domain/tickets/readTicket';
import type { PictureText } from '@/hooks/usePictureText';
import type { ScreenProps } from '@/hooks/useRoutes';
import { useSessionRecord } from '@/hooks/useSessionRecord';
import { useTimeChange } from '@/hooks/useTimeChange';
import { formatClock } from '@/utils/format';
import { DAY_MS } from '@/utils/jst';

function Entry({ text, record, ...review }: ReviewProps & { text: PictureText; record: SessionRecord }): ReactElement {
  const [readAt] = useState(Date.now);
  const { enteredAt, lines, nearFuture } = readTicket(text.lines, readAt);
  const change = useTimeChange(record, 'startedAt', enteredAt, 'ticketScan');
  return (
    <ReviewFrame
      {...review}
      lit={lines.map((index) => text.lines[index])}
      footer={<ActionButton label="開始時刻にする" onPress={change.save} />}
    >
      {nearFuture !== undefined && (
        <Notice
          look="warn"
          icon="help-circle"
          title={`駐車券の時刻（${formatClock(nearFuture)}）が、いまより少し先です`}
          text="発券機の時計が進んでいるかもしれません。入庫したのはいつですか？"
        >
          <ActionButton label="たったいま" onPress={() => change.setValue(readAt)} />
          <ActionButton
            look="outline"
            label={`前日の${formatClock(nearFuture)}`}
            onPress={() => change.setValue(nearFuture - DAY_MS)}
          />
        </Notice>
      )}
      {review.uri && enteredAt === null && nearFuture === undefined && (
        <Notice
          look="warn"
          icon="alert-circle"
          title="入庫時刻を読み取れませんでした"
          text={`${text.problem ?? ''}駐車券を見て入力してください。`}
        />
      )}
      <TimeChangeFields title="入庫の日時" record={record} change={change} />
    </ReviewFrame>
  );
}

export function TicketReview({ route }: ScreenProps<'TicketReview'>): ReactElement | null {
  const record = useSessionRecord(route.params.sessionId);
  const review = { title: '駐車券を確認', uri: route.params.uri };
  return record && <WhenRead {...review}>{(text) => <Entry {...review} text={text} record={record} />}</WhenRead>;
}
