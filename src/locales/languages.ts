interface Language {
  /** In the language itself. */
  name: string
  /** The bundler evaluates a file only once this is called. */
  load(): object
}

export const LANGUAGES: Record<string, Language> = {
  en: { name: 'English', load: () => require('./en.json') },
  ar: { name: 'العربية', load: () => require('./ar.json') },
  bg: { name: 'Български', load: () => require('./bg.json') },
  bn: { name: 'বাংলা', load: () => require('./bn.json') },
  ca: { name: 'Català', load: () => require('./ca.json') },
  cs: { name: 'Čeština', load: () => require('./cs.json') },
  da: { name: 'Dansk', load: () => require('./da.json') },
  de: { name: 'Deutsch', load: () => require('./de.json') },
  el: { name: 'Ελληνικά', load: () => require('./el.json') },
  es: { name: 'Español', load: () => require('./es.json') },
  fa: { name: 'فارسی', load: () => require('./fa.json') },
  fi: { name: 'Suomi', load: () => require('./fi.json') },
  fr: { name: 'Français', load: () => require('./fr.json') },
  he: { name: 'עברית', load: () => require('./he.json') },
  hi: { name: 'हिन्दी', load: () => require('./hi.json') },
  hr: { name: 'Hrvatski', load: () => require('./hr.json') },
  hu: { name: 'Magyar', load: () => require('./hu.json') },
  id: { name: 'Bahasa Indonesia', load: () => require('./id.json') },
  it: { name: 'Italiano', load: () => require('./it.json') },
  ja: { name: '日本語', load: () => require('./ja.json') },
  ko: { name: '한국어', load: () => require('./ko.json') },
  ms: { name: 'Bahasa Melayu', load: () => require('./ms.json') },
  nb: { name: 'Norsk bokmål', load: () => require('./nb.json') },
  nl: { name: 'Nederlands', load: () => require('./nl.json') },
  pl: { name: 'Polski', load: () => require('./pl.json') },
  'pt-BR': { name: 'Português (Brasil)', load: () => require('./pt-BR.json') },
  'pt-PT': { name: 'Português (Portugal)', load: () => require('./pt-PT.json') },
  ro: { name: 'Română', load: () => require('./ro.json') },
  ru: { name: 'Русский', load: () => require('./ru.json') },
  sk: { name: 'Slovenčina', load: () => require('./sk.json') },
  sr: { name: 'Српски', load: () => require('./sr.json') },
  sv: { name: 'Svenska', load: () => require('./sv.json') },
  ta: { name: 'தமிழ்', load: () => require('./ta.json') },
  th: { name: 'ไทย', load: () => require('./th.json') },
  tr: { name: 'Türkçe', load: () => require('./tr.json') },
  uk: { name: 'Українська', load: () => require('./uk.json') },
  ur: { name: 'اردو', load: () => require('./ur.json') },
  vi: { name: 'Tiếng Việt', load: () => require('./vi.json') },
  'zh-Hans': { name: '简体中文', load: () => require('./zh-Hans.json') },
  'zh-Hant': { name: '繁體中文', load: () => require('./zh-Hant.json') }
}
