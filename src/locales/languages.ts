interface Language {
  /** In the language itself. */
  name: string
  /** The bundler evaluates a file only once this is called. */
  load(): object
}

export const LANGUAGES: Record<string, Language> = {
  en: { name: 'English', load: () => require('./en.json') },
  ar: { name: 'العربية', load: () => require('./ar.json') },
  de: { name: 'Deutsch', load: () => require('./de.json') },
  fa: { name: 'فارسی', load: () => require('./fa.json') },
  he: { name: 'עברית', load: () => require('./he.json') },
  ur: { name: 'اردو', load: () => require('./ur.json') }
}
