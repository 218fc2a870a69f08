import { type ReactElement, type ReactNode, useState } from 'react';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props {
  label: string;
  /** Opens it, for when what is inside has a value or an error that the driver must see. */
  needed?: boolean;
  /** Opens it again whenever it takes a new value above 0, even if the driver has closed it. */
  openRequest?: number;
  children: ReactNode;
}

export function Fold({ label, needed = false, openRequest = 0, children }: Props): ReactElement {
  const [state, setState] = useState({ open: needed, needed, openRequest });
  if (needed !== state.needed || openRequest !== state.openRequest) {
    const asked = (needed && !state.needed) || openRequest > state.openRequest;
    setState({ open: state.open || asked, needed, openRequest });
  }
  return (
    <>
      <Tappable
        aria-expanded={state.open}
        onPress={() => setState({ ...state, open: !state.open })}
        className="min-h-12 flex-row items-center justify-between gap-2"
      >
        <Txt heavy className="shrink">
          {label}
        </Txt>
        <Icon name={state.open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Tappable>
      {state.open && children}
    </>
  );
}
