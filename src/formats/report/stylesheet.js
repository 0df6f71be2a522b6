import {trustSource} from './markup';

/** Escapes every code point, so that no text can end the string or the element. */
const toCssString = text =>
  `"${[...text].map(character => `\\${character.codePointAt(0).toString(16)} `).join('')}"`;

const FONT_FAMILY = 'Roboto, "Helvetica Neue", "Segoe UI", Arial, sans-serif';

// Browsers omit backgrounds when they print, so no meaning depends on one.
const RULES = `
* { box-sizing: border-box; }
body { margin: 0; color: #13202B; font: 9.5pt/1.4 ${FONT_FAMILY}; overflow-wrap: anywhere; }
header { padding-bottom: 10pt; border-bottom: 2.5pt solid #12344D; }
h1, h2, h3, p, dl, dd { margin: 0; }
h1 { color: #12344D; font-size: 20pt; line-height: 1.2; }
h2 { margin: 18pt 0 4pt; color: #12344D; font-size: 12.5pt; break-after: avoid; }
h3 { margin: 10pt 0 2pt; font-size: 10pt; break-after: avoid; }
small { display: block; color: #55636F; font-size: 8pt; font-weight: 400; }
.kind { margin-bottom: 3pt; color: #55636F; font-weight: 700; letter-spacing: 1pt; text-transform: uppercase; }
.site { margin-top: 2pt; font-size: 12pt; }
.intro { margin-bottom: 4pt; color: #55636F; font-size: 8.5pt; break-after: avoid; }
.summary { margin: 12pt 0 10pt; padding: 8pt 12pt; border: 1pt solid; border-left-width: 5pt; border-radius: 3pt; }
.summary strong { display: block; font-size: 14pt; }
.summary span { color: #13202B; }
.ok { color: #11703C; }
.warning { color: #855400; }
.fault { color: #B42020; }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 3pt 16pt; }
dt { color: #55636F; }
dd, .detail { white-space: pre-line; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; }
th, td { padding: 3.5pt 7pt 3.5pt 0; text-align: left; vertical-align: top; }
th { border-bottom: 1pt solid #12344D; color: #55636F; font-size: 7.5pt; vertical-align: bottom; }
tbody { border-bottom: 0.5pt solid #C5CED6; break-inside: avoid; }
.detail { padding-top: 0; color: #55636F; }
.scope { break-inside: avoid; }
.signatures { display: grid; grid-template-columns: 1fr 1fr; gap: 24pt; margin-top: 48pt; }
.signatures p { padding-top: 3pt; border-top: 0.75pt solid #13202B; }
@media screen {
  body { max-width: 210mm; margin: auto; padding: 16pt; background: #FFFFFF; }
  .scroll { overflow-x: auto; }
  table { min-width: 160mm; }
}`;

/** @param {string} footerText Printed on every page, beside the page number. */
export const renderStylesheet = footerText =>
  trustSource(`<style>
@page {
  size: A4;
  margin: 16mm 15mm 18mm 20mm;
  color: #55636F;
  font: 7.5pt ${FONT_FAMILY};
  @bottom-left { content: ${toCssString(footerText)}; }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; }
}${RULES}
</style>`);
