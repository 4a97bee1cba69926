import { defineStrings } from './define.ts';

export const settingsStrings = defineStrings({
  en: {
    ownName: 'English',
    language: 'Language',
    languageNote:
      'Official text stays in its own language. The Spanish and Creole were written by a language model and have not been reviewed by a native speaker.',
    display: 'Display and data',
    appearance: 'Appearance',
    appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    textSize: 'Text size',
    lowData: 'Low-data mode',
    lowDataDetail: 'Fetch text only, for a weak signal. Warnings still arrive.',
    about: 'About',
    keepEmergencyAlerts:
      'This app does not replace Wireless Emergency Alerts or NOAA Weather Radio. Keep them on, and follow your local officials.',
    privacy:
      'There are no accounts. Your places are rounded to about 100 yards before they leave this device.',
    privacyPolicy: 'Privacy policy',
    credits:
      'Weather data comes from NOAA, which does not endorse this app. Evacuation data comes from the Florida Division of Emergency Management and FEMA.',
  },
  es: {
    ownName: 'Español',
    language: 'Idioma',
    languageNote:
      'El texto oficial queda en su idioma original. El español y el criollo los escribió un modelo de lenguaje y no los ha revisado un hablante nativo.',
    display: 'Pantalla y datos',
    appearance: 'Aspecto',
    appearances: { system: 'Automático', light: 'Claro', dark: 'Oscuro' },
    textSize: 'Tamaño del texto',
    lowData: 'Ahorro de datos',
    lowDataDetail: 'Descarga solo texto, para una señal débil. Los avisos siguen llegando.',
    about: 'Acerca de',
    keepEmergencyAlerts:
      'Esta app no sustituye las Alertas Inalámbricas de Emergencia ni la radio meteorológica de la NOAA. Manténgalas activas y siga a sus autoridades locales.',
    privacy: 'No hay cuentas. Sus lugares se redondean a unos 100 metros antes de salir de este dispositivo.',
    privacyPolicy: 'Política de privacidad',
    credits:
      'Los datos del tiempo son de la NOAA, que no respalda esta app. Los de evacuación son de la División de Manejo de Emergencias de Florida y de FEMA.',
  },
  ht: {
    ownName: 'Kreyòl',
    language: 'Lang',
    languageNote:
      'Tèks ofisyèl yo rete nan lang orijinal yo. Se yon modèl lang ki ekri panyòl ak kreyòl la, epi okenn natif natal poko revize yo.',
    display: 'Ekran ak done',
    appearance: 'Aparans',
    appearances: { system: 'Otomatik', light: 'Klè', dark: 'Fonse' },
    textSize: 'Gwosè lèt',
    lowData: 'Ekonomize done',
    lowDataDetail: 'Pran tèks sèlman, lè siyal la fèb. Avètisman yo ap toujou rive.',
    about: 'Konsènan',
    keepEmergencyAlerts:
      'App sa a pa ranplase Alèt Ijans San Fil yo ni radyo meteyo NOAA. Kite yo limen, epi koute otorite lokal yo.',
    privacy: 'Pa gen kont. Nou awondi kote ou yo a anviwon 100 mèt anvan yo kite aparèy sa a.',
    privacyPolicy: 'Règleman sou vi prive',
    credits:
      'Done meteyo yo soti nan NOAA, ki pa andose app sa a. Done evakyasyon yo soti nan Divizyon Jesyon Ijans Florid ak FEMA.',
  },
});
