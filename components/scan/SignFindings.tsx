import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { describeRules } from '@/domain/fees/describe';
import type { FeeRules } from '@/domain/fees/rules';
import type { LineRefs, SignQuestion } from '@/domain/signs/draft';
import type { TextLine } from '@/domain/text/lines';
import type { SignDraftState } from '@/hooks/useSignDraft';

const MOST_UNUSED_LINES = 40;
/** The remark for each cap stands beside its switch. */
const ASSUMED_REPEATING = '繰り返しの記載がない最大料金は、繰り返すものとしています。';

interface Props {
  sign: SignDraftState;
  onPoint: (lines: LineRefs) => void;
}

function Question({ question, sign, onPoint }: Props & { question: SignQuestion }): ReactElement {
  const { text, choices, blank, lines } = question;
  return (
    <Notice look="warn" icon="help-circle" title={text}>
      {choices.map(({ id, label }) => (
        <ActionButton key={id} label={label} onPress={() => sign.choose(question, id)} />
      ))}
      {blank && (
        <ActionButton
          look={choices.length > 0 ? 'outline' : 'main'}
          label="下の欄に入力する"
          onPress={() => sign.settleByHand(question)}
        />
      )}
      {sign.edited || (choices.length === 0 && !blank) ? (
        <ActionButton
          look="outline"
          label={sign.edited ? '下の欄で直した' : '看板を確認した。このままでよい'}
          onPress={() => sign.settleByHand({ ...question, blank: undefined })}
        />
      ) : (
        <Txt size="caption">あてはまらないときは、先に下の欄を直してください。</Txt>
      )}
      {lines.length > 0 && question !== sign.open[0] && (
        <ActionButton look="outline" icon="search" label="写真で示す" onPress={() => onPoint(lines)} />
      )}
    </Notice>
  );
}

/** What the driver must settle, then what was understood. */
export function SignFindings({ sign, rules, onPoint }: Props & { rules: FeeRules | null }): ReactElement {
  const { draft, open, startOver } = sign;
  const remarks = draft.remarks.map(({ text, cap }) => (cap === undefined ? text : ASSUMED_REPEATING));
  return (
    <>
      {open.map((question) => (
        <Question key={question.id} question={question} sign={sign} onPoint={onPoint} />
      ))}
      {draft.plan && rules && open.length === 0 && (
        <Card title="この内容で保存します">
          <Txt heavy>{describeRules(rules).join('\n')}</Txt>
          <Txt size="small" tone="muted">
            {['看板と見比べて、違うところは下の欄で直してください。', ...new Set(remarks)].join('\n')}
          </Txt>
        </Card>
      )}
      {startOver && <ActionButton look="outline" icon="refresh" label="質問に答え直す" onPress={startOver} />}
    </>
  );
}

export function UnusedLines({ lines, sign, onPoint }: Props & { lines: TextLine[] }): ReactElement | null {
  const { unusedLines } = sign.draft;
  if (unusedLines.length === 0) return null;
  return (
    <Card title="計算に使っていない行">
      {unusedLines.slice(0, MOST_UNUSED_LINES).map((index) => (
        <Tappable
          key={index}
          onPress={() => onPoint([index])}
          className="min-h-12 justify-center rounded-[14px] bg-field px-3 py-2"
        >
          <Txt size="small">{lines[index]?.text || '（読めない文字）'}</Txt>
        </Tappable>
      ))}
      {unusedLines.length > MOST_UNUSED_LINES && (
        <Txt size="small" tone="muted">
          ほか{unusedLines.length - MOST_UNUSED_LINES}行
        </Txt>
      )}
    </Card>
  );
}
