import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

const renderValue = value => {
  if (value instanceof Markup) {
    return value.source;
  }
  return Array.isArray(value)
    ? value.map(renderValue).join('')
    : escapeHtml(value);
};

/**
 * A template tag that escapes every interpolated value, except the results of
 * this tag and of `trustSource`. The HTML text is the result's `source`.
 */
export const markup = (literals, ...values) =>
  new Markup(
    literals.reduce(
      (source, literal, index) =>
        source + renderValue(values[index - 1]) + literal,
    ),
  );

/** Exempts `source` from escaping. It must not contain unescaped user text. */
export const trustSource = source => new Markup(source);

/**
 * @param {{label: string, widthPercent: number}[]} columns
 * @param {Markup[]} rowGroups `tbody` elements; a page break never splits one.
 */
export const renderTable = (columns, rowGroups) => markup`
<div class="scroll"><table>
<thead><tr>${columns.map(
  ({label, widthPercent}) =>
    markup`<th scope="col" style="width:${widthPercent}%">${label}</th>`,
)}</tr></thead>
${rowGroups}
</table></div>`;

/** @param {Markup|string} [detail] A full-width line under the cells. */
export const renderRowGroup = (cells, detail) => markup`
<tbody><tr>${cells.map(cell => markup`<td>${cell}</td>`)}</tr>${
  detail
    ? markup`<tr><td class="detail" colspan="${cells.length}">${detail}</td></tr>`
    : ''
}</tbody>`;
