import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Row, type RowProps } from './row.tsx';

export interface FoldingRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  /** What shows under the row while it is unfolded. */
  children: (fold: () => void) => ReactNode;
}

export function FoldingRow({ children, ...row }: FoldingRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  const marker = <Icon glyph={open ? ChevronUp : ChevronDown} ink="quietInk" />;
  return (
    <>
      <Row {...row} repeats aria-expanded={open} marker={marker} onPress={() => setOpen(!open)} />
      {open && children(() => setOpen(false))}
    </>
  );
}
