import { z } from 'zod';
import { Area } from '../geo/geometry.ts';
import { Instant } from '../time.ts';

export const OrderLevel = z.enum(['mandatory', 'voluntary'], { error: 'Choose mandatory or voluntary.' });
export type OrderLevel = z.infer<typeof OrderLevel>;

/** Homes that an order names wherever they stand. Only the household can tell whether it is low-lying. */
export const NamedHome = z.enum(['mobile', 'boat', 'low-lying']);
export type NamedHome = z.infer<typeof NamedHome>;

/** Who is meant. Each field narrows it, so an empty one is everyone that the message was sent to. */
export const Group = z.object({
  zone: z.string().optional().describe("As the state's map names it, if the county has it there"),
  home: NamedHome.optional(),
  place: z.string().optional().describe("An area in the county's words. Only a polygon can settle it."),
  isCoast: z.literal(true).optional().describe('`place` is beaches or islands, so lies within the zones'),
});
export type Group = z.infer<typeof Group>;

/** Whom a message is for when its words name nobody. */
export const THIS_AREA = { place: 'this area' };

/** One thing that a message tells one group to do. */
export const Directive = Group.extend({
  action: z.enum(['mandatory', 'voluntary', 'shelter', 'lift']),
  except: z.array(Group).optional(),
  ends: z
    .enum(['mandatory', 'voluntary', 'shelter'])
    .optional()
    .describe('Of a lift that ends only this, and not all three'),
  deadline: Instant.optional().describe('When they must be out'),
  isDoubtful: z.literal(true).optional().describe('The words may mean something else, or somebody else'),
}).meta({ id: 'Directive' });
export type Directive = z.infer<typeof Directive>;

/** What a message was read to say. With no directives it orders nothing, like a test or an "order may come". */
export const Reading = z.object({
  directives: z.array(Directive),
  isIncident: z.boolean().describe('For a fire, a leak or the like, and so over when its message is'),
});
export type Reading = z.infer<typeof Reading>;

/** One message about leaving or sheltering, from IPAWS, the weather service's relay or staff. We never issue one. */
export const Order = Reading.extend({
  id: z.string(),
  eventKey: z.string().optional().describe('Of its alert, if it has one'),
  sender: z.string(),
  issuedAt: Instant,
  expires: Instant.nullable().describe('Of the message. The order itself may stand for longer.'),
  counties: z.array(z.string()).describe('By name'),
  area: Area.nullable().describe("The message's own polygon"),
  text: z.string().describe('The exact words'),
  spanish: z.string().optional().describe("The sender's own Spanish text"),
  creole: z.string().optional().describe('In Haitian Creole, if staff entered it so'),
  updates: z.array(z.string()).describe('The ids of the messages that it follows up or cancels'),
  cancels: z.boolean(),
  readBy: z.enum(['rules', 'staff']),
}).meta({ id: 'Order' });
export type Order = z.infer<typeof Order>;
