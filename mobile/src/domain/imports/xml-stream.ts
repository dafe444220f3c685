import { Parser } from 'htmlparser2';

import { decodeText } from './file-content';
import { ImportError, type ImportSteps } from './import-file';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

/** By element name. A handler receives each complete element, which its parent then omits. */
export type XmlHandlers = Record<string, (element: XmlElement) => void>;

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

export function getChildText(parent: XmlElement | undefined, name: string): string | undefined {
  return findChild(parent, name)?.text.trim();
}

/** Streams `bytes` to the handlers of its root element. Entities of a DOCTYPE are not expanded. */
export function* parseXml(
  bytes: Uint8Array,
  handlersByRoot: Record<string, XmlHandlers>,
): ImportSteps<void> {
  const openElements: XmlElement[] = [];
  let handlers: Map<string, XmlHandlers[string]> | undefined;

  function selectHandlers(rootName: string) {
    const rootHandlers = new Map(Object.entries(handlersByRoot)).get(rootName);
    if (!rootHandlers) throw new ImportError('unsupportedFormat', `The root is <${rootName}>`);
    return new Map(Object.entries(rootHandlers));
  }

  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        handlers ??= selectHandlers(name);
        openElements.push({ name, attributes, text: '', children: [] });
      },
      ontext(text) {
        const element = openElements[openElements.length - 1];
        if (element) element.text += text;
      },
      onclosetag() {
        const element = openElements.pop();
        if (!element) return;
        const handleElement = handlers?.get(element.name);
        if (handleElement) handleElement(element);
        else openElements[openElements.length - 1]?.children.push(element);
      },
    },
    { xmlMode: true },
  );
  // parser.end() is not called, since it would close the open elements of a truncated file.
  yield* decodeText(bytes, (text) => parser.write(text));
  if (!handlers || openElements.length > 0) {
    throw new ImportError('damaged', 'The XML ends before its root element is closed');
  }
}
