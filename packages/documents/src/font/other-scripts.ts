/** Fonts for the letters that Inter lacks. They are large, so only the server keeps them. */
export const otherFonts = {
  arabic:
    '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff',
  unicode: '@fontsource/unifont/files/unifont-latin-400-normal.woff',
};
export type OtherFont = keyof typeof otherFonts;

type FontSource = (name: OtherFont) => Promise<Uint8Array>;
let source: FontSource | undefined;

/** Each program says once how it gets these fonts. */
export function setFontSource(given: FontSource): void {
  source = given;
}

/** Null with no connection: a receipt then prints with `?`, sooner than not at all. */
export const readOtherFont = async (
  name: OtherFont,
): Promise<Uint8Array | null> =>
  (await source?.(name).catch(() => null)) ?? null;
