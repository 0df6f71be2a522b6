// 4 UTF-8 bytes a code point still leave room within the 255-byte name limit.
const MAX_STEM_LENGTH = 60;

const RESERVED_CHARACTERS = /[\p{Control}\p{Bidi_Control}<>:"/\\|?*%#]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/**
 * Makes a file name that is valid on phones and PCs and inside a file:// URL.
 *
 * @param {string} text User text, such as a project name.
 * @param {string} extension Without the dot.
 */
export const createFileName = (text, extension) => {
  const words = text.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const stem = Array.from(words)
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  const prefix = stem === '' || WINDOWS_DEVICE_NAME.test(stem) ? '_' : '';
  return `${prefix}${stem}.${extension}`;
};
