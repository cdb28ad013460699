import type { FeedScope, Scope } from '@/src/types/lists'

const WITHOUT_ID = ['all', 'library', 'shows', 'starred', 'ready', 'history', 'continue'] as const

export function isFeedScope(scope: Scope): scope is FeedScope {
  return scope.kind === 'all' || 'id' in scope
}

/** A scope as one word, for an address or a stored choice: `starred`, or `feed-12`. */
export function keyOfScope(scope: Scope): string {
  return 'id' in scope ? `${scope.kind}-${scope.id}` : scope.kind
}

export function scopeOfKey(key: string | undefined): Scope | null {
  const [, kind, id] = /^(feed|folder)-(\d+)$/.exec(key ?? '') ?? []
  if (kind === 'feed' || kind === 'folder') return { kind, id }
  const named = WITHOUT_ID.find((name) => name === key)
  return named ? { kind: named } : null
}
