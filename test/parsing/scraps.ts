const NAMES = 'item entry title link guid description content author enclosure image media:content channel outline b constructor'.split(' ')

/** Bits of markup from which ill-formed feeds are put together. */
export const SCRAPS = [
  ...NAMES.flatMap((name) => [`<${name}>`, `</${name}>`, `<${name} `]),
  ...`<![CDATA[ ]]> <!-- --> <?x <!D < > /> = " ' & &lt; &#0; &#xd800; \0 é 🌊 a https://a.example/ 00:01.000 -->`.split(' '),
  ...['url="a.mp3"', 'xmlUrl="a.example"', 'type="xhtml"', 'xml:base="//"', 'xmlns="x"', '__proto__="x"', 'toString="x"', '\n', ' ']
]
