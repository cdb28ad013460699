import { extractArticle } from '@/src/core/articles/extract'
import { htmlToText } from '@/src/core/parsing/text'
import type { RawDocument } from '@/src/types/parsed'
import { Failure } from '@/src/utils/failure'

/** A page's article as it would be cached, as plain text. */
export function inspectPage(document: RawDocument): object {
  const article = extractArticle(document)
  if (!article) throw new Failure('noArticle')
  return { title: article.title, standfirst: article.standfirst, text: htmlToText(article.html), imageUrls: article.imageUrls }
}
