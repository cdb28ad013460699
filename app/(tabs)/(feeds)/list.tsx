export { ArticleListScreen as default } from '@/src/screens/ArticleList'
