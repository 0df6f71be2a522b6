export const createCrypto = QuickCrypto => ({
  /** @returns {string} The lower-case hex digest of a `Uint8Array`. */
  computeSha256: bytes =>
    QuickCrypto.createHash('sha256').update(bytes).digest('hex'),
});
