export const LONGEST_SENTENCE = 300

/** Latin stops need a space after them, and then no small letter. Other scripts' stops end a sentence as they stand. */
const SENTENCE_END = /[.!?…]["'”’“»)\]]{0,3}(?=\s[^\p{Ll}»]|$)|[。！？؟۔।॥։።။។]+["”’»」』）)]{0,3}/gu
const ABBREVIATION = /(?:^|[\s.(])(?:\p{Lu}|Mrs?|Ms|Dr|Prof|Sra?|St|Mme|vs|e\.g|i\.e)\.$/u
const PAUSES = [/^.{100,}(?:[,;:–—]\s|[、，；：،؛])/u, /^.{100,}\s/u, /^.*[^\ud800-\udbff]/]

/** A line break ends a sentence too, and a very long one is cut where a speaker would pause. */
export function splitSentences(text: string): string[] {
  return withBreaks(text)
    .split('\n')
    .flatMap(splitAtPauses)
    .map((sentence) => sentence.trim())
    .filter((sentence) => /[\p{L}\p{N}]/u.test(sentence))
}

export function endsSentence(text: string): boolean {
  return withBreaks(text.slice(-12)).endsWith('\n')
}

function withBreaks(text: string): string {
  const followsAbbreviation = (index: number): boolean => ABBREVIATION.test(text.slice(Math.max(0, index - 6), index + 1))
  return text.replace(SENTENCE_END, (stop: string, index: number) => (followsAbbreviation(index) ? stop : `${stop}\n`))
}

function splitAtPauses(sentence: string): string[] {
  const parts: string[] = []
  for (let start = 0; start < sentence.length; start += parts[parts.length - 1].length) {
    const ahead = sentence.slice(start, start + LONGEST_SENTENCE)
    const isLast = start + ahead.length === sentence.length
    parts.push(isLast ? ahead : (PAUSES.map((pause) => pause.exec(ahead)?.[0]).find(Boolean) ?? ahead))
  }
  return parts
}
