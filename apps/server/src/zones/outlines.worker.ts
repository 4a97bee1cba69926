export { readOutline } from '../sources/nws/outline.ts';
