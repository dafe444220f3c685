export interface ExtractedContents {
  /** The input, with the content of each extracted element replaced by its index in `contents`. */
  outline: string;
  contents: string[];
}

const SECTION_ENDS: Record<string, string> = { '<![CDATA[': ']]>', '<!--': '-->' };

/**
 * Cuts out the raw content of the outermost elements named in `tags`. fast-xml-parser visits every
 * character in JavaScript, even in a stop node, whereas this search runs in the regex engine.
 */
export function extractContents(xml: string, tags: string[]): ExtractedContents {
  const pattern = new RegExp(`<(?:!\\[CDATA\\[|!--|(/?)(${tags.join('|')})(?:\\s[^<>]*)?>)`, 'g');
  const contents: string[] = [];
  let outline = '';
  let copiedLength = 0;
  let openElement: { tag?: string; contentIndex: number } | null = null;

  for (let match = pattern.exec(xml); match; match = pattern.exec(xml)) {
    const [token, closingSlash, tag] = match;
    const sectionEnd = SECTION_ENDS[token];
    if (sectionEnd) {
      const endIndex = xml.indexOf(sectionEnd, pattern.lastIndex);
      if (endIndex < 0) break;
      pattern.lastIndex = endIndex;
    } else if (!closingSlash) {
      if (!token.endsWith('/>')) openElement ??= { tag, contentIndex: pattern.lastIndex };
    } else if (openElement && openElement.tag === tag) {
      outline += `${xml.slice(copiedLength, openElement.contentIndex)}${contents.length}`;
      contents.push(xml.slice(openElement.contentIndex, match.index));
      copiedLength = match.index;
      openElement = null;
    }
  }
  return { outline: outline + xml.slice(copiedLength), contents };
}
