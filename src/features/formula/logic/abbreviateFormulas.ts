function countSharedLeadingWords(wordLists: readonly (readonly string[])[]): number {
  const isDistinct = (word: string, index: number) =>
    wordLists.some((words) => words[index] !== word || index === words.length - 1);
  return wordLists[0].findIndex(isDistinct);
}

/** Replaces the terms that all `formulas` start or end with by `…`, leaving what differs. */
export function abbreviateFormulas(formulas: readonly string[]): readonly string[] {
  if (formulas.length < 2) return formulas;
  const wordLists = formulas.map((formula) => formula.split(' '));
  const leadingCount = countSharedLeadingWords(wordLists);
  const trailingCount = countSharedLeadingWords(
    wordLists.map((words) => words.slice(leadingCount).reverse()),
  );
  return wordLists.map((words) => {
    const excerpt = words.slice(leadingCount, words.length - trailingCount).join(' ');
    return `${leadingCount > 0 ? '…' : ''}${excerpt}${trailingCount > 0 ? '…' : ''}`;
  });
}
