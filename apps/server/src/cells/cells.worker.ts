export { parseProbSevere } from './probsevere/parse.ts';
export { decodeNmd, decodeNst } from './storm-tracking/decode.ts';
