import { defineStrings } from './define.ts';

/** The server's words for a push. Event names and what to do come from the alerts' own strings. */
export const pushStrings = defineStrings({
  en: {
    atPlace: (event: string, place: string) => `${event}: ${place}`,
    partOf: (town: string) => `part of ${town}`,
    summaryTitle: (worst: string, more: number) => `${worst}, and ${more} more`,
    endedTitle: (event: string, place: string) => `Ended: ${event}, ${place}`,
    cancelled: (time: string) => `The weather service cancelled it at ${time}.`,
    expired: (time: string) => `It expired at ${time}.`,
    afterwards: 'Watch for flooding, debris and fallen power lines. Other alerts may still apply.',
    stillInEffect: (what: string, place: string) => `${what} still in effect: ${place}`,
    orders: { mandatory: 'Evacuation order', shelter: 'Order to shelter', other: 'County order' },
    testTitle: 'Test: alerts reach this device',
    testBody: 'You asked for this test. It is not a weather alert.',
  },
  es: {
    atPlace: (event, place) => `${event}: ${place}`,
    partOf: (town) => `parte de ${town}`,
    summaryTitle: (worst, more) => `${worst}, y ${more} más`,
    endedTitle: (event, place) => `Terminó: ${event}, ${place}`,
    cancelled: (time) => `El servicio meteorológico lo canceló. Hora: ${time}.`,
    expired: (time) => `Ya venció. Hora: ${time}.`,
    afterwards: 'Cuidado con inundaciones, escombros y cables caídos. Puede haber otras alertas vigentes.',
    stillInEffect: (what, place) => `${what} sigue vigente: ${place}`,
    orders: { mandatory: 'Orden de evacuación', shelter: 'Orden de refugiarse', other: 'Orden del condado' },
    testTitle: 'Prueba: las alertas llegan a este dispositivo',
    testBody: 'Usted pidió esta prueba. No es una alerta del tiempo.',
  },
  ht: {
    atPlace: (event, place) => `${event}: ${place}`,
    partOf: (town) => `yon pati nan ${town}`,
    summaryTitle: (worst, more) => `${worst}, ak ${more} lòt`,
    endedTitle: (event, place) => `Fini: ${event}, ${place}`,
    cancelled: (time) => `Sèvis meteyo a anile l a ${time}.`,
    expired: (time) => `Li fini a ${time}.`,
    afterwards: 'Veye inondasyon, debri ak fil kouran ki tonbe. Ka toujou gen lòt alèt.',
    stillInEffect: (what, place) => `${what} toujou anvigè: ${place}`,
    orders: { mandatory: 'Lòd evakyasyon', shelter: 'Lòd pou pran abri', other: 'Lòd konte a' },
    testTitle: 'Tès: alèt yo rive sou aparèy sa a',
    testBody: 'Se ou ki te mande tès sa a. Se pa yon alèt move tan.',
  },
});
