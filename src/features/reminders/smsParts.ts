/** The GSM 03.38 alphabet, and its extension, whose characters take two places. */
const GSM = /^[\n\r -_a-z£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà{|}~€]*$/;
const GSM_EXTENSION = /[[\\\]^{|}~€]/;

/** One character outside that alphabet puts the whole text in UTF-16. No character is split between parts. */
export function smsParts(text: string): number {
  const isGsm = GSM.test(text);
  const [alone, perPart] = isGsm ? [160, 153] : [70, 67];
  const sizes = [...text].map((character) => (isGsm && GSM_EXTENSION.test(character) ? 2 : character.length));
  if (sizes.reduce((sum, size) => sum + size, 0) <= alone) return 1;

  let parts = 1;
  let used = 0;
  for (const size of sizes) {
    if (used + size > perPart) {
      parts++;
      used = 0;
    }
    used += size;
  }
  return parts;
}
