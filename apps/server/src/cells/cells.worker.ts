export { parseProbSevere } from '../sources/probsevere/parse.ts';
export { decodeNmd, decodeNst } from '../sources/storm-tracking/decode.ts';
