/** The events of SAME codes. A sender picks the code from a list, and types the event's name freely. */
const EVENTS: Record<string, string> = {
  ADR: 'Administrative Message',
  CDW: 'Civil Danger Warning',
  CEM: 'Civil Emergency Message',
  EVI: 'Evacuation Immediate',
  EWW: 'Extreme Wind Warning',
  FFW: 'Flash Flood Warning',
  FLW: 'Flood Warning',
  FRW: 'Fire Warning',
  HMW: 'Hazardous Materials Warning',
  HUA: 'Hurricane Watch',
  HUW: 'Hurricane Warning',
  LAE: 'Local Area Emergency',
  LEW: 'Law Enforcement Warning',
  NUW: 'Nuclear Power Plant Warning',
  RHW: 'Radiological Hazard Warning',
  SPW: 'Shelter In Place Warning',
  SSA: 'Storm Surge Watch',
  SSW: 'Storm Surge Warning',
  SVR: 'Severe Thunderstorm Warning',
  TOA: 'Tornado Watch',
  TOE: '911 Telephone Outage Emergency',
  TOR: 'Tornado Warning',
  TRA: 'Tropical Storm Watch',
  TRW: 'Tropical Storm Warning',
  TSW: 'Tsunami Warning',
};

/** VTEC's letters for the kinds that SAME spells otherwise. */
const SAME_OF_VTEC: Record<string, string> = { TOW: 'TOR', SVW: 'SVR', FAW: 'FLW' };

export function eventOfCodes(codes: readonly string[]): string | undefined {
  return codes.map((code) => EVENTS[SAME_OF_VTEC[code] ?? code]).find((name) => typeof name === 'string');
}
