import { type ReactElement, useState } from 'react';

import { ReviewFrame, type ReviewProps, WhenRead } from '@/components/scan/ReviewFrame';
import { TimeChangeFields } from '@/components/session/TimeChangeFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import type { SessionRecord } from '@/domain/sessions';
import { offerFrom } from '@/domain/tickets/offer';
import { readTicket } from '@/domain/tickets/readTicket';
import type { PictureText } from '@/hooks/usePictureText';
import { type ScreenProps, useRoutes } from '@/hooks/useRoutes';
import { useSessionRecord } from '@/hooks/useSessionRecord';
import { useTimeChange } from '@/hooks/useTimeChange';

function Entry({ text, record, ...review }: ReviewProps & { text: PictureText; record: SessionRecord }): ReactElement {
  const routes = useRoutes();
  const [readAt] = useState(Date.now);
  const reading = readTicket(text.lines, readAt);
  const offer = offerFrom(reading, text.lines, readAt);
  const change = useTimeChange(record, 'startedAt', offer.kind === 'time' ? offer.at : null, 'ticketScan');
  const retake = (
    <ActionButton
      look="outline"
      icon="camera"
      label="撮り直す"
      onPress={() => routes.replace('Capture', { purpose: 'ticket', sessionId: record.session.id })}
    />
  );
  return (
    <ReviewFrame
      {...review}
      lines={text.lines}
      lit={reading.lines}
      footer={<ActionButton label="開始時刻にする" onPress={change.save} />}
    >
      {offer.kind === 'question' && (
        <Notice look="warn" icon="help-circle" title={offer.title} text={offer.text}>
          {offer.choices.map(({ label, at }) => (
            <ActionButton
              key={label}
              look="outline"
              icon={change.value === at ? 'checkmark-circle' : undefined}
              label={label}
              onPress={() => change.setValue(at)}
            />
          ))}
        </Notice>
      )}
      {offer.kind === 'time' && offer.note && change.value === offer.at && (
        <Notice icon="calendar" title={offer.note} />
      )}
      {offer.kind === 'none' && review.uri && (
        <Notice
          look="warn"
          icon="alert-circle"
          title="入庫時刻を読み取れませんでした"
          text={`${text.problem ?? ''}撮り直すか、駐車券を見て入力してください。`}
        >
          {retake}
        </Notice>
      )}
      <TimeChangeFields title="入庫の日時" record={record} change={change} />
      {offer.kind !== 'none' && retake}
    </ReviewFrame>
  );
}

export function TicketReview({ route }: ScreenProps<'TicketReview'>): ReactElement | null {
  const record = useSessionRecord(route.params.sessionId);
  const review = { title: '駐車券を確認', uri: route.params.uri };
  return record && <WhenRead {...review}>{(text) => <Entry {...review} text={text} record={record} />}</WhenRead>;
}
