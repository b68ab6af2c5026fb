// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'j', з: 'z', и: 'i', й: 'i', к: 'k',
  л: 'l', м: 'm', н: 'n', о: 'o', ө: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ү: 'u', ф: 'f',
  х: 'h', ц: 'c', ч: 'ch', ш: 'sh', щ: 'sh', ъ: '', ы: 'i', ь: 'i', э: 'e', ю: 'yu', я: 'ya',
  є: 'o', ї: 'u',
};

/** Returns a lossy key that the Cyrillic and informal Latin spellings of `text` share. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[а-яёөүєї]/g, (letter) => LATIN_BY_CYRILLIC[letter] ?? letter)
    .normalize('NFD')
    .replace(/[^a-z\d]/g, '')
    .replace(/kh|x/g, 'h')
    .replace(/ts/g, 'c')
    .replace(/zh/g, 'j')
    .replace(/y/g, 'i')
    .replace(/i+e/g, 'e')
    .replace(/[ovw]/g, 'u')
    .replace(/([a-z])\1+/g, '$1');
}

/** Returns the search key of each word and each number in `text`. */
export function createWordKeys(text: string): string[] {
  const words = text.match(/\d+|[\p{Letter}\p{Mark}'’]+/gu) ?? [];
  return words.map(createSearchKey).filter((key) => key !== '');
}
