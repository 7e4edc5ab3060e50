/** Text outside any Text, which a browser draws and React Native refuses. */
export function bareText(page): Promise<string[]> {
  return page.evaluate(() =>
    // React Native for Web gives its elements these classes, and a Text its direction.
    [...document.querySelectorAll('[class^=css-]:not([dir], [dir=auto] *)')]
      .filter(({ childNodes }) => [...childNodes].some((child) => child instanceof Text))
      .map(({ textContent }) => textContent),
  );
}
