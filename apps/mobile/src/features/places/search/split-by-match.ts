import { createSearchKey, createWordKeys } from '@mobility/domain';

interface LabelPart {
  text: string;
  isMatch: boolean;
}

/** Splits `label` into words and separators. A word matches if a word of `query` starts it, in any spelling. */
export function splitByMatch(label: string, query: string): LabelPart[] {
  const queryKeys = createWordKeys(query);
  return label.split(/([\s,/-]+)/).map((text) => {
    const wordKey = createSearchKey(text);
    return { text, isMatch: queryKeys.some((queryKey) => wordKey.startsWith(queryKey)) };
  });
}
