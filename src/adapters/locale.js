export const createLocale = Localize => ({
  /** @returns {string[]} BCP 47 tags, most preferred first. */
  getLanguageTags: () =>
    Localize.getLocales().map(locale => locale.languageTag),
});
