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
  severity = 'Unknown',
  headline = 'Zone A',
  description = ORDER,
  shape = '',
  county = '012057',
  extra = '',
  moreInfo = '',
} = {}) {
  const info = `<info><event>${event}</event><severity>${severity}</severity>${pair('eventCode', 'SAME', code)}<expires>${at(sent + 120)}</expires>
    <headline>${headline}</headline><description>${description}</description>${extra}<area><areaDesc>Here</areaDesc>${shape}${pair('geocode', 'SAME', county)}</area></info>`;
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2"><identifier>${id}</identifier><sender>${sender}</sender><sent>${at(sent)}</sent>
    <status>${status}</status><msgType>${type}</msgType><scope>Public</scope>${replaces ? `<references>${sender},${replaces},${at(0)}</references>` : ''}
    ${type === 'Cancel' ? '' : info + moreInfo}</alert>`;
}

export const feedOf = (...alerts) => `<alerts>${alerts.join('')}</alerts>`;

/** A feature of the weather service's list as IPAWS carries it, under another id. */
export function capOf({ geometry, properties: given }) {
  const tags = (...names) => names.map((name) => `<${name}>${given[name]}</${name}>`).join('');
  const parameters = Object.entries(given.parameters).map(([name, [value]]) =>
    pair('parameter', name, value),
  );
  const polygon = geometry?.coordinates[0].map(([lon, lat]) => `${lat},${lon}`).join(' ');
  return `<alert><identifier>ipaws-${given.id}</identifier><sender>w-nws.webmaster@noaa.gov</sender>${tags('sent', 'status')}
    <msgType>Alert</msgType><scope>Public</scope><info>${tags('event', 'severity', 'expires', 'headline')}${parameters.join('')}
    <area>${polygon ? `<polygon>${polygon}</polygon>` : ''}${given.geocode.UGC.map((code) => pair('geocode', 'UGC', code)).join('')}</area></info></alert>`;
}
