import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { LineRefs } from '@/domain/signs/draft';
import type { TextLine } from '@/domain/text/lines';
import type { SignDraftState } from '@/hooks/useSignDraft';

const MOST_UNUSED_LINES = 40;

/** What the reader has to say with no answer needed, and the lines that it left out. Each lights its place. */
export function SignFindings({ lines, sign }: { lines: TextLine[]; sign: SignDraftState }): ReactElement | null {
  const { remarks, unusedLines } = sign.draft;
  if (remarks.length + unusedLines.length === 0) return null;
  const pointer = (text: string, to: LineRefs, key: number): ReactElement => (
    <Tappable
      key={key}
      onPress={() => sign.point(to)}
      className="min-h-12 justify-center rounded-[14px] bg-field px-3 py-2"
    >
      <Txt size="small">{text}</Txt>
    </Tappable>
  );
  return (
    <Card>
      {remarks.map((remark, index) => pointer(remark.text, remark.lines, index))}
      {unusedLines.length > 0 && (
        <Fold label={`計算に使っていない行（${unusedLines.length}）`}>
          {unusedLines
            .slice(0, MOST_UNUSED_LINES)
            .map((line) => pointer(lines[line]?.text || '（読めない文字）', [line], line))}
          {unusedLines.length > MOST_UNUSED_LINES && (
            <Txt size="small" tone="muted">
              ほか{unusedLines.length - MOST_UNUSED_LINES}行
            </Txt>
          )}
        </Fold>
      )}
    </Card>
  );
}
