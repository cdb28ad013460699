import type { MessageFromPage } from '@/src/types/page'

declare const ReactNativeWebView: { postMessage(data: string): void }

const lastSent = new Map<string, string>()

export function post(message: MessageFromPage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message))
}

/** For messages that tell a state, which the app need not hear twice. */
export function postIfChanged(message: MessageFromPage): void {
  const data = JSON.stringify(message)
  if (lastSent.get(message.type) !== data) post(message)
  lastSent.set(message.type, data)
}
