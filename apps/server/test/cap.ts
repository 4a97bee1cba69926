import { at } from './alerts.ts';

export const ORDER = 'Everyone in zone A must leave by 7 PM.';

export const pair = (tag, name, value) =>
  `<${tag}><valueName>${name}</valueName><value>${value}</value></${tag}>`;

/** A county's message as IPAWS carries it. `sent` is in minutes from NOW. */
export function cap({
  id = 'order-1',
  sender = 'em@county.example',
  status = 'Actual',
  type = 'Alert',
  sent = 0,
  replaces,
  event = 'Evacuation Immediate',
  code = 'EVI',
  headline = 'Zone A',
  description = ORDER,
  shape = '',
  county = '012057',
  extra = '',
  moreInfo = '',
} = {}) {
  const info = `<info><event>${event}</event><severity>Unknown</severity>${pair('eventCode', 'SAME', code)}<expires>${at(sent + 120)}</expires>
    <headline>${headline}</headline><description>${description}</description>${extra}<area><areaDesc>Here</areaDesc>${shape}${pair('geocode', 'SAME', county)}</area></info>`;
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2"><identifier>${id}</identifier><sender>${sender}</sender><sent>${at(sent)}</sent>
    <status>${status}</status><msgType>${type}</msgType><scope>Public</scope>${replaces ? `<references>${sender},${replaces},${at(0)}</references>` : ''}
    ${type === 'Cancel' ? '' : info + moreInfo}</alert>`;
}
