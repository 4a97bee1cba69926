import { dialUrl, STATE_CONTACTS } from '@storm/core/county/contacts';
import type { Situation } from '@storm/core/situation/situation';
import { countyStrings } from '@storm/strings/county';
import { formatWhen } from '@storm/strings/format';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bus from 'lucide-react-native/icons/bus';
import Globe from 'lucide-react-native/icons/globe';
import IdCard from 'lucide-react-native/icons/id-card';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import type { Glyph } from '@/ui/icon.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { LinkRow } from '@/ui/link.tsx';
import { Row } from '@/ui/row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { Quotation } from '../quotation.tsx';

type CountyProps = { situation: Pick<Situation, 'county' | 'contacts' | 'goingBack'> };

function CallRow({ phone, ...row }: { phone: string; icon: Glyph; detail: string }): ReactNode {
  return <LinkRow {...row} title={useStrings(countyStrings).call(phone)} url={dialUrl(phone)} />;
}

/** The county's own line, or else the state's. */
export function CountyLineRow({ situation: { contacts } }: CountyProps): ReactNode {
  const t = useStrings(countyStrings);
  const phone = contacts?.phone;
  return (
    <CallRow icon={Phone} phone={phone ?? STATE_CONTACTS.phone} detail={phone ? t.countyLine : t.stateLine} />
  );
}

function RegistryRows({ situation: { contacts } }: CountyProps): ReactNode {
  const t = useStrings(countyStrings);
  const { registryUrl, registryPhone } = contacts ?? {};
  return (
    <>
      <LinkRow
        icon={Accessibility}
        title={t.registry}
        detail={registryUrl ? t.countyRegistry : t.stateRegistry}
        url={registryUrl ?? STATE_CONTACTS.registryUrl}
      />
      {registryPhone && <CallRow icon={Phone} phone={registryPhone} detail={t.registry} />}
    </>
  );
}

/** For a household with no car. */
export function RideRows({ situation }: CountyProps): ReactNode {
  const t = useStrings(countyStrings);
  const { transportPhone, phone } = situation.contacts ?? {};
  const ofCounty = transportPhone ?? phone;
  return (
    <>
      <CallRow
        icon={Bus}
        phone={ofCounty ?? STATE_CONTACTS.phone}
        detail={ofCounty ? t.ride : `${t.ride} ${t.stateLine}`}
      />
      <RegistryRows situation={situation} />
    </>
  );
}

export function ReentryRules({ situation: { contacts } }: CountyProps): ReactNode {
  const t = useStrings(countyStrings);
  const reader = useReader();
  const { reentryRules: text, updatedAt } = contacts ?? {};
  if (!text || !updatedAt) return <Row icon={IdCard} title={t.reentry} detail={t.noReentry} />;
  return (
    <Block>
      <Quotation
        quote={{ title: t.reentry, text, language: 'en', byline: t.updated(formatWhen(updatedAt, reader)) }}
      />
    </Block>
  );
}

/** Whom to ask. What staff have not entered for the county is the state's. */
export function CountySection({ situation }: CountyProps): ReactNode {
  const t = useStrings(countyStrings);
  const { county, contacts, goingBack } = situation;
  if (!county) return null;
  return (
    <Section title={t.title(county)}>
      <CountyLineRow situation={situation} />
      <LinkRow
        icon={Globe}
        title={contacts?.website ? t.countyPage : t.statePage}
        url={contacts?.website ?? STATE_CONTACTS.website}
      />
      {contacts?.transportPhone && <CallRow icon={Bus} phone={contacts.transportPhone} detail={t.ride} />}
      <RegistryRows situation={situation} />
      {/* After the storm they stand beside "May I go back?". */}
      {!goingBack && <ReentryRules situation={situation} />}
    </Section>
  );
}
