import { toInstant } from '@storm/core/time';
import type { Scene } from '../../drill/scene.ts';
import { COUNTY_MESSAGES, type CountyMessage } from './county-orders.ts';

const KINDS: Record<CountyMessage['code'], [event: string, response: string]> = {
  EVI: ['Evacuation Immediate', 'Evacuate'],
  CEM: ['Civil Emergency Message', 'Monitor'],
  SPW: ['Shelter In Place Warning', 'Shelter'],
};

const pair = (tag: string, value: string): string =>
  `<${tag}><valueName>SAME</valueName><value>${value}</value></${tag}>`;

const sentAt = ({ stage, sentAfterMs }: CountyMessage, scene: Scene): number =>
  scene.timeOf(stage) + sentAfterMs;

function toCap(message: CountyMessage, scene: Scene): string {
  const {
    county: { name, fips },
    lastsMs,
    code,
    words,
  } = message;
  const sent = sentAt(message, scene);
  const [event, response] = KINDS[code];
  const infos = Object.entries(words).map(
    ([language, [headline, description, instruction = '']]) =>
      `<info><language>${language}</language><category>Safety</category><event>${event}</event>
       <responseType>${response}</responseType><urgency>Immediate</urgency><severity>${code === 'CEM' ? 'Severe' : 'Extreme'}</severity>
       <certainty>Observed</certainty>${pair('eventCode', code)}<expires>${toInstant(sent + lastsMs)}</expires>
       <senderName>${name} County Emergency Management</senderName><headline>${headline}</headline>
       <description>${description}</description><instruction>${instruction}</instruction>
       <area><areaDesc>${name} County</areaDesc>${pair('geocode', `0${fips}`)}</area></info>`,
  );
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2"><identifier>DRILL-${fips}-${sent}</identifier>
    <sender>drill@${fips}.invalid</sender><sent>${toInstant(sent)}</sent><status>Actual</status><msgType>Alert</msgType>
    <scope>Public</scope>${infos.join('')}</alert>`;
}

export function ipawsFeed(scene: Scene): string {
  const sent = COUNTY_MESSAGES.filter((message) => sentAt(message, scene) <= scene.now());
  const alerts = sent.map((message) => toCap(message, scene));
  return `<ns1:alerts xmlns:ns1="http://gov.fema.ipaws.services/feed">${alerts.join('')}</ns1:alerts>`;
}
