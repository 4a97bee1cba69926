import { defineStrings } from './define.ts';

// Spelled out here because no platform's Intl knows Haitian Creole.
export const calendarStrings = defineStrings({
  en: {
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
    date: (month: string, day: number) => `${month} ${day}`,
    justNow: 'just now',
    ago: (span: string) => `${span} ago`,
    minutes: (count: number) => `${count} min`,
    hours: (count: number) => `${count} hr`,
    days: (count: number) => `${count} days`,
  },
  es: {
    weekdays: ['dom', 'lun', 'mar', 'mié', 'jue', 'vie', 'sáb'],
    months: ['ene', 'feb', 'mar', 'abr', 'may', 'jun', 'jul', 'ago', 'sept', 'oct', 'nov', 'dic'],
    date: (month, day) => `${day} ${month}`,
    justNow: 'ahora mismo',
    ago: (span) => `hace ${span}`,
    minutes: (count) => `${count} min`,
    hours: (count) => `${count} h`,
    days: (count) => `${count} días`,
  },
  ht: {
    weekdays: ['dimanch', 'lendi', 'madi', 'mèkredi', 'jedi', 'vandredi', 'samdi'],
    months: [
      'janvye',
      'fevriye',
      'mas',
      'avril',
      'me',
      'jen',
      'jiyè',
      'out',
      'septanm',
      'oktòb',
      'novanm',
      'desanm',
    ],
    date: (month, day) => `${day} ${month}`,
    justNow: 'kounye a',
    ago: (span) => `sa gen ${span}`,
    minutes: (count) => `${count} min`,
    hours: (count) => `${count} èdtan`,
    days: (count) => `${count} jou`,
  },
});
