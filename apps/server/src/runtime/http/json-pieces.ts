// Neighbours' replies are mostly the same records, and writing those anew for each would be half of their cost.

/** Bytes are shared with other replies, and text is one reply's own. */
export type Piece = Buffer | string;

/** A value that is written already. It can be a field of a `PreparedReply`'s payload. */
export class Json {
  readonly pieces: Piece[];

  constructor(pieces: Piece[]) {
    this.pieces = pieces;
  }
}

const openings = new WeakMap<object, Buffer>();

/** `{ ...shared, ...own }`. `shared` is written once, so it must not change, be empty or have a field of `own`. */
export function sharedJson(shared: object, own: object = {}): Json {
  let opening = openings.get(shared);
  if (!opening) openings.set(shared, (opening = Buffer.from(JSON.stringify(shared).slice(0, -1))));
  const fields = JSON.stringify(own);
  return new Json([opening, fields === '{}' ? '}' : `,${fields.slice(1)}`]);
}

function append(pieces: Piece[], piece: Piece): void {
  const last = pieces.at(-1);
  if (typeof piece === 'string' && typeof last === 'string') pieces[pieces.length - 1] = last + piece;
  else pieces.push(piece);
}

export function jsonList(items: Json[]): Json {
  const pieces: Piece[] = ['['];
  for (const [index, item] of items.entries()) {
    if (index) append(pieces, ',');
    for (const piece of item.pieces) append(pieces, piece);
  }
  append(pieces, ']');
  return new Json(pieces);
}

/** An object's JSON without the closing brace. The fields that are written already come last. */
export function openingOf(payload: object): Piece[] {
  const fields = Object.entries(payload);
  const plain = Object.fromEntries(fields.filter(([, value]) => !(value instanceof Json)));
  const pieces: Piece[] = [JSON.stringify(plain).slice(0, -1)];
  for (const [name, value] of fields) {
    if (!(value instanceof Json)) continue;
    append(pieces, `${pieces[0] === '{' ? '' : ','}${JSON.stringify(name)}:`);
    for (const piece of value.pieces) append(pieces, piece);
  }
  return pieces;
}

export function bytesOf(pieces: Piece[]): Buffer {
  const bytes = Buffer.allocUnsafe(pieces.reduce((sum, piece) => sum + Buffer.byteLength(piece), 0));
  let at = 0;
  for (const piece of pieces)
    at += typeof piece === 'string' ? bytes.write(piece, at) : piece.copy(bytes, at);
  return bytes;
}
