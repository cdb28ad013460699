import { routeForLink } from '@/src/core/exchange/incomingLinks'

export const redirectSystemPath = ({ path }: { path: string }): string => routeForLink(path)
