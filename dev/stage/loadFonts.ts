const FONT_URLS = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** Registers each font under its file name, which is the family name that phones use. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([path, url]) => {
      const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
