/**
 * Runs in the page. Lists visible words that are split across lines or leave
 * the window, and translation keys or placeholders that reached the screen.
 */
export const findTextDefects = () => {
  const UNTRANSLATED = /\{\{|^[a-z]\w+(\.[a-z]\w+)+$|\bundefined\b|\bNaN\b/;
  const FILE_NAME = /\.(zip|json|csv|html|bin)$/;
  const defects = new Set();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (node.parentElement.closest('[aria-hidden="true"], #simulator, svg')) {
      continue;
    }
    if (UNTRANSLATED.test(node.data) && !FILE_NAME.test(node.data)) {
      defects.add(`untranslated "${node.data}"`);
    }
    for (const {0: word, index} of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()];
      // After a soft hyphen the first rectangle is the hyphen on the line above.
      if (rects.length > 1 && node.data[index - 1] !== '\u00ad') {
        defects.add(`split "${word}"`);
      } else if (rects.some(rect => rect.right > window.innerWidth)) {
        defects.add(`clipped "${word}"`);
      }
    }
  }
  return [...defects];
};
