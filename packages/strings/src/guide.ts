import { defineStrings } from './define.ts';
import { en } from './guide/en.ts';
import { es } from './guide/es.ts';
import { ht } from './guide/ht.ts';

export const guideStrings = defineStrings({ en, es, ht });
