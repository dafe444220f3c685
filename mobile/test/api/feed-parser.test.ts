import { decodeBody, parseFeed } from '@/api/feeds/feed-parser';
import { newsItemSchema } from '@/domain/news/news-item';

const FEED_URL = 'https://news.example/blog/feed.xml';

function buildRss(...items: string[]): string {
  const itemsXml = items.map((item) => `<item>${item}</item>`).join('');
  return `<rss version="2.0"><channel><title>News</title>${itemsXml}</channel></rss>`;
}

async function parseItems(...items: string[]) {
  return newsItemSchema.array().parse((await parseFeed(buildRss(...items), FEED_URL)).items);
}

describe('formats', () => {
  test('reads an RSS 2.0 feed with one item', async () => {
    const xml = buildRss(
      '<title>A</title><guid>a</guid><pubDate>Sat, 03 Jul 2027 10:00:00 CEST</pubDate>',
    );
    expect(await parseFeed(xml, FEED_URL)).toEqual({
      title: 'News',
      items: [
        { id: 'a', title: 'A', link: null, publishedAt: Date.UTC(2027, 6, 3, 8), summary: null },
      ],
    });
  });

  test('keeps numeric text as text', async () => {
    const items = await parseItems('<title>5.30</title><guid>0042</guid>');
    expect(items).toMatchObject([{ id: '0042', title: '5.30' }]);
  });

  test('reads RSS 1.0', async () => {
    const xml =
      '<rdf:RDF><channel><title>News</title></channel><item><title>A</title><dc:date>2027-07-03</dc:date></item></rdf:RDF>';
    expect((await parseFeed(xml, FEED_URL)).items).toMatchObject([
      { title: 'A', publishedAt: Date.UTC(2027, 6, 3) },
    ]);
  });

  test('reads each text type of Atom', async () => {
    const xml = `<feed><title type="html">&lt;b>News&lt;/b></title><entry><title>The &lt;b> tag</title>
      <content type="xhtml"><div><p>One <b>two</b></p><p>three</p></div></content></entry></feed>`;
    expect(await parseFeed(xml, FEED_URL)).toMatchObject({
      title: 'News',
      items: [{ title: 'The <b> tag', summary: 'One two three' }],
    });
  });

  test("resolves Atom's alternate link against xml:base", async () => {
    const xml = `<feed xml:base="/posts/"><entry>
      <link rel="edit" href="/edit"/><link href="1?a=1&amp;copy=2"/></entry></feed>`;
    expect((await parseFeed(xml, FEED_URL)).items).toMatchObject([
      { link: 'https://news.example/posts/1?a=1&copy=2' },
    ]);
  });

  test.each([
    '',
    '{"items":[]}',
    '<html><body>Hello</body></html>',
    '<rss><channel><item><title>Cut',
  ])('rejects %j', async (text) => {
    await expect(parseFeed(text, FEED_URL)).rejects.toMatchObject({ reason: 'notAFeed' });
  });

  test('reads a feed with a DOCTYPE, a stylesheet and empty elements', async () => {
    const prolog =
      '<?xml-stylesheet href="a.xsl"?><!DOCTYPE rss PUBLIC "-//RSS 0.91//EN" "rss.dtd">';
    const xml = prolog + buildRss('<title /><description>A</description><summary/>');
    expect((await parseFeed(xml, FEED_URL)).items).toMatchObject([{ title: null, summary: 'A' }]);
  });

  test('does not expand nested entity definitions', async () => {
    const definitions = Array.from(
      { length: 9 },
      (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
    );
    const doctype = `<!DOCTYPE rss [<!ENTITY e0 "wind">${definitions.join('')}]>`;
    const { items } = await parseFeed(doctype + buildRss('<title>&e9;</title>'), FEED_URL);
    expect(items).toMatchObject([{ title: '&e9;' }]);
  });
});

describe('text', () => {
  test.each([
    ['L&#039;été &amp; le vent', "L'été & le vent"],
    ['L&amp;#039;&eacute;t&amp;eacute;', "L'été"],
    ['<![CDATA[<p>One&nbsp;two</p><p>th<b>ree</b></p>]]>', 'One two three'],
    ['&lt;style>p {}&lt;/style>Wind &lt; 10 knots', 'Wind < 10 knots'],
    ['Wind & waves<br>today<p>', 'Wind & waves today'],
    ['<![CDATA[A</description></item>B]]><!-- </title> -->', 'AB'],
    ['Wind < 10 knots', 'Wind < 10 knots'],
    ["Today's wind <10 knots", "Today's wind <10 knots"],
    ["<img alt=l'été>Wind", 'Wind'],
    ['<![CDATA[Wind < 10 knots]]>', 'Wind < 10 knots'],
    ['<![CDATA[[a]] ]> 1 < 2 [b]]]> < 3', '[a]] ]> 1 < 2 [b] < 3'],
    ['Kite &lt;GoPro&gt; review', 'Kite <GoPro> review'],
    ['Kite &amp;lt;GoPro&amp;gt; review', 'Kite <GoPro> review'],
    ['<![CDATA[<b>Kite</b> <GoPro Hero 12> review]]>', 'Kite <GoPro Hero 12> review'],
    ['Plan &lt;A&gt; or &lt;B&gt;', 'Plan <A> or <B>'],
    ['The &lt;style&gt; guide', 'The <style> guide'],
    ['When wind&lt;gusts, stay in', 'When wind<gusts, stay in'],
    ['See &lt;https://news.example/?a=1&gt;', 'See <https://news.example/?a=1>'],
    ['<![CDATA[<O:P>One</o:p><BR>two<amp-img src="a"><x-icon />]]>', 'One two'],
    ['<![CDATA[<ul><li><strong>Cut by the site]]>', 'Cut by the site'],
  ])('converts %j to plain text', async (markup, expected) => {
    const items = await parseItems(`<title>${markup}</title><description>${markup}</description>`);
    expect(items).toMatchObject([{ title: expected, summary: expected }]);
  });

  test.each([
    ['text', 'Kite &lt;GoPro&gt; review'],
    ['html', 'Kite &lt;GoPro&gt; review'],
    ['html', 'Kite &amp;lt;GoPro&amp;gt; review'],
    ['xhtml', '<div>Kite &lt;GoPro&gt; <b>review</b></div>'],
  ])('keeps a word in angle brackets in Atom %s %j', async (type, markup) => {
    const title = `<title type="${type}">${markup}</title>`;
    const xml = `<feed>${title}<entry>${title}<summary type="${type}">${markup}</summary></entry></feed>`;
    const expected = 'Kite <GoPro> review';
    expect(await parseFeed(xml, FEED_URL)).toMatchObject({
      title: expected,
      items: [{ title: expected, summary: expected }],
    });
  });

  test('keeps a word in angle brackets in the title of an RSS feed', async () => {
    const xml = '<rss><channel><title>Kite &lt;GoPro&gt; news</title></channel></rss>';
    expect((await parseFeed(xml, FEED_URL)).title).toBe('Kite <GoPro> news');
  });

  test('hides a style sheet that is longer than the length limit', async () => {
    const items = await parseItems(
      `<description><![CDATA[Wind<style>${'p {}'.repeat(5000)}</style>]]></description>`,
    );
    expect(items).toMatchObject([{ summary: 'Wind' }]);
  });

  test('shortens a long CDATA section between characters', async () => {
    const [item] = await parseItems(
      `<description><![CDATA[${'🌊'.repeat(50_000)}]]></description>`,
    );
    expect(item?.summary).toBe(`${'🌊'.repeat(149)}…`);
  });

  test('reads the fields that follow thousands of unclosed tags', async () => {
    const items = await parseItems(
      `<description>Gusts${'<p><b>'.repeat(5000)}</description><title>A</title>`,
    );
    expect(items).toMatchObject([{ title: 'A', summary: 'Gusts' }]);
  });
});

describe('charsets', () => {
  test.each<[string, BufferEncoding, string | null]>([
    ['<?xml version="1.0" encoding="ISO-8859-1"?>', 'latin1', 'text/xml'],
    ['', 'latin1', 'text/xml; charset=ISO-8859-1'],
    ['', 'utf8', null],
    ['\uFEFF', 'utf8', 'text/xml; charset=ISO-8859-1'],
    ['\uFEFF', 'utf16le', null],
    ['<?xml version="1.0" encoding="utf-16"?>', 'utf8', null],
  ])('decodes prolog %j in %s with Content-Type %j', async (prolog, encoding, contentType) => {
    const bytes = Buffer.from(prolog + buildRss('<title>Marée</title>'), encoding);
    const { items } = await parseFeed(decodeBody(bytes, contentType), FEED_URL);
    expect(items).toMatchObject([{ title: 'Marée' }]);
  });
});

describe('links', () => {
  test.each([
    ['<link>../a</link>', 'https://news.example/a'],
    ['<link> <![CDATA[//cdn.example/a?b&c]]> </link>', 'https://cdn.example/a?b&c'],
    ['<guid>http://news.example/a</guid>', 'http://news.example/a'],
    ['<guid isPermaLink="false">http://news.example/a</guid>', null],
    ['<link>javascript:void(0)</link>', null],
    ['<link>mailto:desk@news.example</link>', null],
    ['<link/>', null],
  ])('reads %j as %j', async (field, link) => {
    expect(await parseItems(`<title>A</title>${field}`)).toMatchObject([{ link }]);
  });
});

describe('item selection', () => {
  const indexes = Array.from({ length: 350 }, (_, index) => index);

  test.each([
    ['oldest', indexes],
    ['newest', [...indexes].reverse()],
  ])('keeps the newest 100 of a feed that lists the %s first', async (_, order) => {
    const items = await parseItems(
      ...order.map(
        (day) =>
          `<title>${day}</title><pubDate>${new Date(Date.UTC(2027, 0, day)).toUTCString()}</pubDate>`,
      ),
    );
    expect(items.map(({ title }) => Number(title))).toEqual(order.filter((day) => day >= 250));
  });

  test('keeps the first 100 undated items', async () => {
    const items = await parseItems(...indexes.map((index) => `<title>${index}</title>`));
    expect(items.map(({ title }) => Number(title))).toEqual(indexes.slice(0, 100));
  });

  test('drops a repeated item', async () => {
    const item = '<title>A</title><guid>1</guid>';
    expect(await parseItems(item, item)).toMatchObject([{ id: '1' }]);
  });

  test('keeps a different item that reuses a guid', async () => {
    const items = await parseItems(
      ...['A', 'B'].map((title) => `<title>${title}</title><guid>1</guid>`),
    );
    expect(items).toMatchObject([{ id: '1' }, { id: 'B 1' }]);
  });

  test('skips an empty or malformed item', async () => {
    expect(await parseItems('', '<title>Cut', '<title>A</title>')).toMatchObject([{ title: 'A' }]);
  });
});
