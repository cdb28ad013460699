import { textStatus } from '@/src/core/library/textStatus'

const REFUSED = { code: 'status', value: 403 }
const summaryOnly = (error) => ({ download: { cachedState: 'summaryOnly', error } })

function statusOf(kind, shown = {}, circumstances = {}) {
  const shape = { kind, pageUrl: kind === 'whole' || kind === 'social' ? null : 'https://a.example/1', ...shown.shape }
  return textStatus({ item: { kind: 'article' }, ...shown, shape }, { download: null, loadProblem: null, ...circumstances })
}

test.each(['teaser', 'short', 'empty', 'link'])('a post that is %s can load its page, and offline says that it has not', (kind) => {
  expect([statusOf(kind).kind, statusOf(kind, {}, { isOffline: true }).kind]).toEqual(['fullCanLoad', 'notDownloaded'])
})

test.each(['whole', 'social', 'video'])('a post that is %s has no more text, online or off', (kind) => {
  expect([statusOf(kind).kind, statusOf(kind, {}, { isOffline: true }).kind]).toEqual(['whole', 'whole'])
})

test('a page that failed gives Summary only with the latest reason, and one that was never tried does not', () => {
  expect(statusOf('teaser', {}, summaryOnly(REFUSED))).toEqual({ kind: 'summaryOnly', problem: REFUSED })
  expect(statusOf('teaser', {}, { ...summaryOnly(REFUSED), loadProblem: { code: 'lockedPage' } }).problem).toEqual({ code: 'lockedPage' })
  expect(statusOf('teaser', {}, summaryOnly({ code: 'noPage' })).kind).toBe('fullCanLoad')
  expect(statusOf('teaser', { shape: { pageUrl: null } })).toEqual({ kind: 'summaryOnly', problem: null })
})

test('a short post whose page has no more is not called a summary, unlike one whose page gave nothing', () => {
  expect(statusOf('short', {}, { isAllThereIs: true }).kind).toBe('nothingMore')
  expect(statusOf('short', {}, { loadProblem: { code: 'noArticle' } }).kind).toBe('summaryOnly')
  expect(statusOf('short', { isDownloaded: true }, { isOffline: true }).kind).toBe('whole')
})

test('a full text that is stored, or has arrived meanwhile, can be shown even offline', () => {
  expect(statusOf('teaser', { hasFullText: true, isDownloaded: true }, { isOffline: true }).kind).toBe('fullIsStored')
  expect(statusOf('teaser', {}, { isOffline: true, download: { cachedState: 'cached' } }).kind).toBe('fullIsStored')
})
