/** Test control: assign `languageTags` to change the system's languages. */
export const createMemoryLocale = () => {
  const locale = {
    languageTags: ['en-GB'],
    getLanguageTags: () => locale.languageTags,
  };
  return locale;
};
