import { Parser } from 'htmlparser2';

/** Only this many code units of a field are read, which bounds the cost of a full article. */
const MARKUP_LENGTH_LIMIT = 8000;

const HIDDEN_TAG = /^(script|style)$/;
const BLOCK_TAG = /^(p|br|hr|div|li|d[dt]|t[dh]|h[1-6]|blockquote|pre|figure|figcaption)$/;

/** Elements that stay unclosed when a site truncates its own summary. */
const CONTAINER_TAG = /^(a|b|i|u|em|strong|span|font|wbr|[ou]l|table|tbody|tr|section|article)$/;
const OPENING_TAG = /<([a-z][^\s/<>]*)([^<>]*)/gi;
const CLOSING_TAG = /<\/[^\s<>]+/g;
const ATTRIBUTE_OR_SELF_CLOSING = /\s[\w:-]+\s*=|^\s*\/$/;

/**
 * Escapes the `<` of text that only resembles a tag, as in "Kite <GoPro> review". Feeds do not
 * reliably say which fields are HTML. A tag has a common name, an attribute or a closing tag.
 */
function escapeNonTags(html: string): string {
  const closingTags = new Set(html.toLowerCase().match(CLOSING_TAG));
  return html.replace(OPENING_TAG, (match, name: string, attributes: string) => {
    const isTag =
      BLOCK_TAG.test(name.toLowerCase()) ||
      CONTAINER_TAG.test(name) ||
      ATTRIBUTE_OR_SELF_CLOSING.test(attributes) ||
      closingTags.has(`</${name.toLowerCase()}`);
    return isTag ? match : `&lt;${match.slice(1)}`;
  });
}

/** Removes tags and decodes entities. `xmlMode` also unwraps CDATA sections. */
function extractText(markup: string, xmlMode: boolean): string {
  const source = markup.slice(0, MARKUP_LENGTH_LIMIT);
  if (!/[<&]/.test(source)) return source;
  let text = '';
  let isHidden = false;
  const handleTag = (name: string, isOpening: boolean) => {
    if (HIDDEN_TAG.test(name)) isHidden = isOpening;
    else if (BLOCK_TAG.test(name)) text += ' ';
  };
  new Parser(
    {
      onopentagname: (name) => handleTag(name, true),
      onclosetag: (name) => handleTag(name, false),
      ontext(chunk) {
        if (!isHidden) text += chunk;
      },
    },
    { xmlMode },
  ).end(source);
  return text;
}

/** Returns the text of an element's raw content, or of a raw attribute value. */
export function decodeXmlText(rawXml: string): string {
  return extractText(rawXml, true).trim();
}

/** Returns one line of at most `lengthLimit` code units, or null if there is no text. */
export function convertToPlainText(
  rawXml: string,
  isHtml: boolean,
  lengthLimit: number,
): string | null {
  let content = decodeXmlText(rawXml);
  // A field that is truncated at MARKUP_LENGTH_LIMIT lacks closing tags.
  if (isHtml && rawXml.length <= MARKUP_LENGTH_LIMIT) content = escapeNonTags(content);
  const text = (isHtml ? extractText(content, false) : content).replace(/\s+/g, ' ').trim();
  if (text.length <= lengthLimit) return text || null;
  // Truncation must not split a surrogate pair.
  return `${text.slice(0, lengthLimit - 1).replace(/[\s\uD800-\uDBFF]$/, '')}…`;
}
