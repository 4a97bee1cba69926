import { defineStrings } from './define.ts';

export const textPageStrings = defineStrings({
  en: {
    intro: 'Warnings, storms, shelters and radio for any place in Florida, in text only.',
    searchLabel: 'Street address, Florida city or ZIP code',
    search: 'Show',
    fullApp: 'Full app',
    otherMatches: 'Other matches:',
    notFound: (typed: string) => `No place in Florida matches "${typed}". Try a nearby city or a ZIP code.`,
    place: (name: string, county: string) => `${name}, ${county} County`,
    checked: (when: string) => `Checked ${when}.`,
    noAlerts: 'No watch or warning is in effect.',
    moreAlerts: (count: number) => `Less urgent alerts not shown: ${count}.`,
    storms: 'Tropical storms',
    noStorms: 'No Atlantic storm is active.',
    takesPets: 'Takes pets',
    shelterZones: 'Do not go to a shelter whose own zone is ordered out.',
    moreOrders: (count: number) => `Other county messages not shown: ${count}.`,
    didYouMean: (typed: string) => `No place in Florida is named "${typed}". Did you mean:`,
    inexact: (typed: string, place: string) =>
      `No place is named exactly "${typed}". This page is for ${place}.`,
    addressNotFound:
      'That address was not found. Try it as "number street, city", or use a city or ZIP code.',
    addressUnchecked: 'Could not look up addresses just now. Try again, or use a city or ZIP code.',
    badValue: (name: string) => `This link has a bad value for “${name}”. Correct it, or search below.`,
    tryAgain:
      'The server could not answer. This is no all-clear: reload in a few seconds, or listen to the radio.',
    chooseHome: 'The answer can depend on your home. Choose yours:',
    yourHome: 'Your home:',
    homes: { house: 'House', apartment: 'Apartment', mobile: 'Mobile home or RV', boat: 'Boat' },
  },
  es: {
    intro: 'Avisos, tormentas, refugios y radio para cualquier lugar de Florida, solo en texto.',
    searchLabel: 'Dirección, ciudad de Florida o código postal',
    search: 'Mostrar',
    fullApp: 'App completa',
    otherMatches: 'Otros resultados:',
    notFound: (typed) =>
      `Ningún lugar de Florida coincide con "${typed}". Pruebe con una ciudad cercana o un código postal.`,
    place: (name, county) => `${name}, condado de ${county}`,
    checked: (when) => `Comprobado ${when}.`,
    noAlerts: 'No hay vigilancias ni avisos en efecto.',
    moreAlerts: (count) => `Alertas menos urgentes que no se muestran: ${count}.`,
    storms: 'Ciclones tropicales',
    noStorms: 'No hay ningún ciclón activo en el Atlántico.',
    takesPets: 'Acepta mascotas',
    shelterZones: 'No vaya a un refugio cuya zona tenga orden de evacuación.',
    moreOrders: (count) => `Otros mensajes del condado que no se muestran: ${count}.`,
    didYouMean: (typed) => `Ningún lugar de Florida se llama "${typed}". Quizá quiso decir:`,
    inexact: (typed, place) => `Ningún lugar se llama exactamente "${typed}". Esta página es para ${place}.`,
    addressNotFound:
      'No se encontró esa dirección. Escríbala como "número calle, ciudad", o use una ciudad o un código postal.',
    addressUnchecked:
      'No se pudo buscar la dirección. Inténtelo de nuevo, o use una ciudad o un código postal.',
    badValue: (name) => `Este enlace tiene un valor no válido en “${name}”. Corríjalo o busque abajo.`,
    tryAgain:
      'El servidor no pudo responder. Eso no significa que no haya peligro: recargue en unos segundos o escuche la radio.',
    chooseHome: 'La respuesta puede depender de su vivienda. Elija la suya:',
    yourHome: 'Su vivienda:',
    homes: { house: 'Casa', apartment: 'Apartamento', mobile: 'Casa móvil o rodante', boat: 'Barco' },
  },
  ht: {
    intro: 'Avètisman, tanpèt, abri ak radyo pou nenpòt kote nan Florid, an tèks sèlman.',
    searchLabel: 'Adrès, vil nan Florid oswa kòd postal',
    search: 'Montre',
    fullApp: 'App konplè a',
    otherMatches: 'Lòt rezilta:',
    notFound: (typed) =>
      `Okenn kote nan Florid pa koresponn ak "${typed}". Eseye yon vil ki toupre oswa yon kòd postal.`,
    place: (name, county) => `${name}, konte ${county}`,
    checked: (when) => `Verifye ${when}.`,
    noAlerts: 'Pa gen okenn vijilans ni avètisman.',
    moreAlerts: (count) => `Alèt mwens ijan ki pa parèt: ${count}.`,
    storms: 'Tanpèt twopikal',
    noStorms: 'Pa gen okenn tanpèt aktif nan Atlantik la.',
    takesPets: 'Aksepte bèt kay',
    shelterZones: 'Pa ale nan yon abri ki nan yon zòn ki gen lòd evakyasyon.',
    moreOrders: (count) => `Lòt mesaj konte a ki pa parèt: ${count}.`,
    didYouMean: (typed) => `Okenn kote nan Florid pa rele "${typed}". Èske ou te vle di:`,
    inexact: (typed, place) => `Okenn kote pa rele egzakteman "${typed}". Paj sa a se pou ${place}.`,
    addressNotFound:
      'Nou pa jwenn adrès sa a. Ekri l konsa: "nimewo ri, vil", oswa mete yon vil oswa yon kòd postal.',
    addressUnchecked:
      'Nou pa t ka chèche adrès la kounye a. Eseye ankò, oswa mete yon vil oswa yon kòd postal.',
    badValue: (name) => `Lyen sa a gen yon move valè pou “${name}”. Korije l, oswa chèche anba a.`,
    tryAgain:
      'Sèvè a pa t ka reponn. Sa pa vle di pa gen danje: rechaje paj la nan kèk segonn, oswa koute radyo.',
    chooseHome: 'Repons lan ka depann de kay ou. Chwazi pa w la:',
    yourHome: 'Kay ou:',
    homes: { house: 'Kay', apartment: 'Apatman', mobile: 'Kay mobil oswa RV', boat: 'Bato' },
  },
});
