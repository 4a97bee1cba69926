export { readOutline, sketchOf } from '../sources/nws/outline.ts';
