import type { DrillPart } from '../../drill/scene.ts';
import { NETWORK_TABLE } from '../network.ts';
import { streamChimes } from './chimes.ts';

export const play: DrillPart = (mirror) => {
  for (const [, address] of NETWORK_TABLE.matchAll(/https:\/(\/\S+)/g)) {
    // The router reads a single colon as the start of a parameter.
    mirror.get(address!.replace(':', '::'), (_, reply) => streamChimes(reply.hijack().raw));
  }
};
