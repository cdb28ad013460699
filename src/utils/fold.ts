// Accents, soft hyphens, Hebrew points, Arabic vowel marks and stretching, and variation selectors. Other scripts spell with their marks.
const IGNORED = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0610-\u061a\u064b-\u065f\u0670\ufe00-\ufe0f\u00ad\u0640]/g

// Й, ў, ї, ѓ and ќ are letters of their own, which nobody types without the mark.
const OWN_LETTERS = /[иу]\u0306|і\u0308|[гк]\u0301/g
// These would otherwise become part of the word that they follow.
const RAISED = /[™¹²³⁰⁴-⁹]/g

// Letters that have no decomposition, or that keyboards for one script write in two ways.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  ʼ: "'",
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه'
}
const VARIANT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g')

/** Text without case or accents. Each character folds by itself, so offsets can be traced back. */
export function fold(text: string): string {
  return text
    .replace(RAISED, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OWN_LETTERS, (letter) => letter.normalize('NFC'))
    .replace(IGNORED, '')
    .replace(VARIANT, (letter) => PLAIN[letter])
}
