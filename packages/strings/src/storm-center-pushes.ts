import { defineStrings } from './define.ts';

/** The words that the server puts around what staff write. */
export const stormCenterPushStrings = defineStrings({
  en: {
    test: (title: string) => `TEST: ${title}`,
    correction: (title: string) => `Correction: ${title}`,
    retraction: (title: string) => `Retracted: ${title}`,
    disregard: 'Disregard this update.',
    zones: (county: string, zones: string[]) =>
      `${county} County ${zones.length === 1 ? 'zone' : 'zones'} ${zones.join(', ')}`,
    mandatory: (zones: string) => `Mandatory evacuation: ${zones}`,
    voluntary: (zones: string) => `Voluntary evacuation: ${zones}`,
    lifted: (zones: string) => `Evacuation order lifted: ${zones}`,
    beforeReturning:
      'Follow county instructions before you return. Roads may be flooded and power lines down.',
  },
  es: {
    test: (title) => `PRUEBA: ${title}`,
    correction: (title) => `Corrección: ${title}`,
    retraction: (title) => `Retirado: ${title}`,
    disregard: 'No tenga en cuenta este aviso.',
    zones: (county, zones) =>
      `${zones.length === 1 ? 'zona' : 'zonas'} ${zones.join(', ')} del condado de ${county}`,
    mandatory: (zones) => `Evacuación obligatoria: ${zones}`,
    voluntary: (zones) => `Evacuación voluntaria: ${zones}`,
    lifted: (zones) => `Se levantó la orden de evacuación: ${zones}`,
    beforeReturning:
      'Siga las instrucciones del condado antes de regresar. Puede haber vías inundadas y cables caídos.',
  },
  ht: {
    test: (title) => `TÈS: ${title}`,
    correction: (title) => `Koreksyon: ${title}`,
    retraction: (title) => `Anile: ${title}`,
    disregard: 'Pa okipe mesaj sa a.',
    zones: (county, zones) => `zòn ${zones.join(', ')} nan konte ${county}`,
    mandatory: (zones) => `Evakyasyon obligatwa: ${zones}`,
    voluntary: (zones) => `Evakyasyon volontè: ${zones}`,
    lifted: (zones) => `Yo leve lòd evakyasyon an: ${zones}`,
    beforeReturning: 'Swiv enstriksyon konte a anvan ou retounen. Wout yo ka inonde epi fil kouran ka atè.',
  },
});
