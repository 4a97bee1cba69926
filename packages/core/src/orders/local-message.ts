import type { AlertText } from '../alerts/alert.ts';
import type { Area } from '../geo/geometry.ts';
import type { Instant } from '../time.ts';

/** One info block of a local authority's CAP message, with all that bears on what it orders. */
export interface LocalMessage extends AlertText {
  /** Each block of a message has its own. */
  id: string;
  eventKey: string;
  senderName: string;
  sent: Instant;
  expires: Instant;
  /** The ids of the blocks that it updates or cancels. */
  references: string[];
  isCancel: boolean;
  /** The name that the sender typed. */
  event: string;
  /** SAME event codes, such as EVI, SPW and CEM. */
  codes: string[];
  /** CAP's `responseType`, such as Evacuate, Shelter and AllClear. */
  responses: string[];
  /** The texts for phones, `CMAMtext` and `CMAMlongtext`. */
  phoneTexts: string[];
  spanish: AlertText | null;
  areaDesc: string;
  /** Five-digit FIPS codes. */
  counties: string[];
  polygon: Area | null;
}
