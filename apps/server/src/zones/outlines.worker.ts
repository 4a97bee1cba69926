export { readOutline, sketchOf } from './nws/outline.ts';
