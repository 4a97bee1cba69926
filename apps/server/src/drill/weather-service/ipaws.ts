import { HOUR, toInstant } from '@storm/core/time';
import type { County } from '@storm/florida/counties';
import { RUN_MS, type Scene } from '../scene.ts';
import { countiesNamed } from './zones.ts';

const ORDERING = countiesNamed('Pinellas, Hillsborough, Manatee, Sarasota');

const wordingFor = (
  county: string,
): Record<string, [headline: string, description: string, instruction: string]> => ({
  'en-US': [
    `DRILL: Mandatory evacuation of zones A and B in ${county} County`,
    `This is a drill. ${county} County has ordered everyone in zones A and B, and in any mobile home, to leave.`,
    'Go to a shelter, or to a strong building outside the evacuation zones.',
  ],
  'es-US': [
    `SIMULACRO: Evacuación obligatoria de las zonas A y B del condado de ${county}`,
    `Esto es un simulacro. El condado de ${county} ordenó salir a quienes estén en las zonas A y B o en casas móviles.`,
    'Vaya a un refugio o a un edificio resistente fuera de las zonas de evacuación.',
  ],
});

const pair = (tag: string, value: string): string =>
  `<${tag}><valueName>SAME</valueName><value>${value}</value></${tag}>`;

function order({ name, fips }: County, scene: Scene): string {
  const sender = `drill@${fips}.invalid`;
  const idOf = (run: number): string => `DRILL-${fips}-${run}`;
  const sent = scene.runStartedAt() - HOUR;
  const infos = Object.entries(wordingFor(name)).map(
    ([language, [headline, description, instruction]]) =>
      `<info><language>${language}</language><category>Safety</category><event>Evacuation Immediate</event>
       <responseType>Evacuate</responseType><urgency>Immediate</urgency><severity>Extreme</severity>
       <certainty>Observed</certainty>${pair('eventCode', 'EVI')}
       <expires>${toInstant(scene.runStartedAt() + RUN_MS)}</expires>
       <senderName>${name} County Emergency Management</senderName><headline>${headline}</headline>
       <description>${description}</description><instruction>${instruction}</instruction>
       <area><areaDesc>${name} County</areaDesc>${pair('geocode', `0${fips}`)}</area></info>`,
  );
  // Each run's order replaces the last one's, which would otherwise stay as "not known to be lifted".
  const references = `${sender},${idOf(scene.run() - 1)},${toInstant(sent - RUN_MS)}`;
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2"><identifier>${idOf(scene.run())}</identifier>
    <sender>${sender}</sender><sent>${toInstant(sent)}</sent><status>Actual</status><msgType>Update</msgType>
    <scope>Public</scope><references>${references}</references>${infos.join('')}</alert>`;
}

export function ipawsFeed(scene: Scene): string {
  const orders = ORDERING.map((county) => order(county, scene));
  return `<ns1:alerts xmlns:ns1="http://gov.fema.ipaws.services/feed">${orders.join('')}</ns1:alerts>`;
}
