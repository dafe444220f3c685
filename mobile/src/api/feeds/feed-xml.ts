import { XMLParser } from 'fast-xml-parser';

import { FeedError } from '@/services/feed-reader';

import { extractContents } from './feed-xml-contents';

export interface XmlElement {
  /** Raw: entities and CDATA sections are not decoded. */
  '#text'?: string;
  [attribute: `@${string}`]: string | undefined;
}

/** Elements that can be long or hold malformed HTML. Their content stays unparsed. */
const RAW_TAGS = [
  'item',
  'entry',
  'title',
  'subtitle',
  'description',
  'summary',
  'content',
  'content:encoded',
];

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

function restoreContents(parent: XmlElement, contents: string[]): void {
  for (const tag of Object.keys(parent).filter((key) => !/^[@#]/.test(key))) {
    const isRaw = RAW_TAGS.includes(tag);
    for (const child of getChildren(parent, tag)) {
      if (!isRaw) restoreContents(child, contents);
      else if (child['#text']) child['#text'] = contents[Number(child['#text'])];
    }
  }
}

function parseXml(parser: XMLParser, xml: string): XmlElement {
  const { outline, contents } = extractContents(xml, RAW_TAGS);
  const document = parser.parse(outline) as XmlElement;
  restoreContents(document, contents);
  return document;
}

export function parseDocument(xml: string): XmlElement {
  try {
    return parseXml(documentParser, xml);
  } catch (error) {
    throw new FeedError('notAFeed', `Invalid XML: ${String(error)}`);
  }
}

/** Parses the direct children of an unparsed element. Returns undefined if they are malformed. */
export function parseFields(element: XmlElement | undefined): XmlElement | undefined {
  if (!element?.['#text']) return undefined;
  try {
    return getChild(parseXml(fieldParser, `<fields>${element['#text']}</fields>`), 'fields');
  } catch {
    return undefined;
  }
}
