import { XMLParser } from 'fast-xml-parser';

import { FeedError } from '@/services/feed-reader';

export interface XmlElement {
  /** Raw: entities and CDATA sections are not decoded. */
  '#text'?: string;
  [attribute: `@${string}`]: string | undefined;
}

/** Elements that can be long or contain malformed HTML. Their content stays unparsed. */
const RAW_TAGS = ['item', 'entry', 'title', 'subtitle', 'description'];

/** Without a lazy loop, for which Hermes would scan the rest of the document at each section. */
const CDATA_SECTION = /<!\[CDATA\[[^\]]*(?:\](?!\]>)[^\]]*)*(?:\]\]>|$)/;
/** A `<` that starts no well-formed tag, as in "wind < 10". The parser would skip the next tag. */
const UNESCAPED_LESS_THAN = /<(?!!|[^\s\d<>"'](?:[^<>"']|"[^<"]*"|'[^<']*')*>)/;
const ESCAPE_PATTERN = new RegExp(`${CDATA_SECTION.source}|${UNESCAPED_LESS_THAN.source}`, 'g');

function createParser(stopNodes: string[]): XMLParser {
  return new XMLParser({
    stopNodes,
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    alwaysCreateTextNode: true,
    // Keeps `5.30` and `0042` as text.
    parseTagValue: false,
    // Leaves the entities that a DOCTYPE defines unexpanded.
    processEntities: false,
  });
}

const documentParser = createParser(RAW_TAGS.map((tag) => `..${tag}`));
const fieldParser = createParser(['fields.*']);

export function getChildren(parent: XmlElement | undefined, tag: string): XmlElement[] {
  const children = (parent as Record<string, XmlElement | XmlElement[]> | undefined)?.[tag];
  return children === undefined ? [] : [children].flat();
}

export function getChild(parent: XmlElement | undefined, tag: string): XmlElement | undefined {
  return getChildren(parent, tag)[0];
}

export function parseDocument(xml: string): XmlElement {
  try {
    const escapedXml = xml.replace(ESCAPE_PATTERN, (match) => (match === '<' ? '&lt;' : match));
    return documentParser.parse(escapedXml) as XmlElement;
  } catch (cause) {
    throw new FeedError('notAFeed', 'The document is not well-formed XML', { cause });
  }
}

/** Parses the direct children of an unparsed element. Returns undefined if they are malformed. */
export function parseFields(element: XmlElement | undefined): XmlElement | undefined {
  if (!element?.['#text']) return undefined;
  try {
    return getChild(
      fieldParser.parse(`<fields>${element['#text']}</fields>`) as XmlElement,
      'fields',
    );
  } catch {
    return undefined;
  }
}
