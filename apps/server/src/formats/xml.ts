import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { z } from 'zod';

const MOST_CHARACTERS = 8 * 2 ** 20;
const MOST_NESTING = 32;

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  maxNestedTags: MOST_NESTING,
});

/** Returns the text of a whole, well-formed document within our limits, and otherwise throws the reason. */
export function checkXml(text: string): string {
  if (text.length > MOST_CHARACTERS) throw new Error(`the XML is over ${MOST_CHARACTERS} characters`);
  // The hurricane center's feed has carried stray NUL bytes, and one such character must not cost a whole feed.
  const xml = text.replace(/[^\P{Cc}\t\n\r]/gu, '').trimStart();
  if (xml.includes('<!ENTITY')) throw new Error('the XML declares entities');
  // The parser alone accepts a document that was cut off.
  try {
    SyntaxValidator.validate(xml);
  } catch (error) {
    throw new Error('the XML is broken or cut off', { cause: error });
  }
  return xml;
}

/** Elements become properties, without namespace prefixes or attributes. Every value is a string. */
export function readXml(text: string): unknown {
  return parser.parse(checkXml(text));
}

/** An element that may come any number of times. XML does not mark a list of one, or of none. */
export function repeated<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  return z.preprocess((found) => [found ?? []].flat(), z.array(item));
}
