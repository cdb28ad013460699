export interface FeedLink {
  url: string
  title: string
}
