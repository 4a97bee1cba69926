import type { LucideProps } from 'lucide-react-native';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import type { Glyph } from '@/ui/icon.tsx';

const FilledSquare = (props: LucideProps): ReactNode => <Square {...props} fill={props.color} />;

/** An empty square would read as a checkbox. */
export const StopGlyph = FilledSquare as Glyph;
