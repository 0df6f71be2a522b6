/* eslint-env browser */

/** Downloads the file in place of showing a share sheet. */
export const createBrowserShare = () => ({
  shareTextFile: async ({fileName, mimeType, text}) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
});
