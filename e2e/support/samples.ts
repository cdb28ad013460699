import { SAMPLE_FEEDS } from '@/dev/samples/addresses'
import { blog } from '@/dev/samples/content/blog'
import { news } from '@/dev/samples/content/news'

export const BLOG = SAMPLE_FEEDS.blog.title
export const NEWS = SAMPLE_FEEDS.news.title
export const PODCAST = SAMPLE_FEEDS.podcast.title

/** The titles of the blog's 8 posts and the newspaper's 5 stories, newest first. */
export const POSTS = blog.entries.map(({ title }) => title)
export const STORIES = news.entries.map(({ title }) => title)
