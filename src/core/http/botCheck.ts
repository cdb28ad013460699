import { decodeText, type EncodedText } from '@/src/core/parsing/decode'

/** Cloudflare, Amazon and Vercel set these on a reply that stands in for the document. */
const CHALLENGE_HEADERS = ['cf-mitigated', 'x-amzn-waf-action', 'x-vercel-mitigated']

// A check is a small page. The same vendors' scripts also ride along on ordinary pages, so only what a check itself holds counts.
const LARGEST_CHECK = 64 * 1024
const VENDOR_MARKS = [
  /window\._cf_chl_opt|id="cf-browser-verification"/,
  /id="anubis_challenge"/,
  /\/\.well-known\/sgcaptcha\//,
  /sucuri_cloudproxy_js/,
  /<iframe[^>]{0,200}_Incapsula_Resource/,
  /\/\/(ct|geo)\.captcha-delivery\.com\//,
  /id="px-captcha"/,
  /AwsWafIntegration\.checkForceRefresh/,
  /slowAES\.decrypt\(/
]
const TITLES =
  /<title>\s*(just a moment|one moment, please|checking your browser|bot verification|human verification|client challenge|pardon our interruption|are you a (robot|human))[\s.…?!]*<\/title>/i

export function hasChallengeHeader(headers: Headers): boolean {
  return CHALLENGE_HEADERS.some((name) => /challenge|captcha/.test(headers.get(name) ?? ''))
}

/** Whether a reply is a page that tests for a browser, in place of the document that was asked for. */
export function isBotCheck(page: EncodedText): boolean {
  if (page.bytes.length > LARGEST_CHECK) return false
  const html = decodeText(page)
  return [TITLES, ...VENDOR_MARKS].some((mark) => mark.test(html))
}
