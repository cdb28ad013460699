import { routeForLink } from '@/src/sharing/incomingLinks'

export const redirectSystemPath = ({ path }: { path: string }): string => routeForLink(path)
