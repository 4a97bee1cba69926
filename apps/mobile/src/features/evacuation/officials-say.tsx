import { evacuationStrings } from '@storm/strings/evacuation';
import type { PhrasedSituation } from '@storm/strings/situation-wording';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { Block } from '@/ui/layout.tsx';
import { LinkRow } from '@/ui/link.tsx';
import { useStrings } from '@/ui/wording.ts';
import { LINKS } from './links.ts';
import { Quotation } from './quotation.tsx';

/** The warnings' action lines and the county's orders, word for word. */
export function OfficialWords({ words: { calls, orders } }: { words: PhrasedSituation }): ReactNode {
  const quotes = [...calls, ...orders];
  if (!quotes.length) return null;
  return (
    <Block>
      {quotes.map((quote, index) => (
        <Quotation key={index} quote={quote} />
      ))}
    </Block>
  );
}

export function AllOrdersRow({ words }: { words: PhrasedSituation }): ReactNode {
  const { countyOrders } = useStrings(evacuationStrings);
  return <LinkRow icon={Megaphone} title={countyOrders} detail={words.ordersNote} url={LINKS.orders} />;
}
