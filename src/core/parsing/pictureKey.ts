const SIZE_FOLDER = /^(\d+x\d*|[swh]\d+(-.*)?|i\d{3,4}|\d{2,4}|.*[,:=].*)$/
const SIZE_SUFFIX = /([-_.@](\d+x\d*|\d+w|w\d+|scaled|thumb(nail)?|small|medium|large)){1,3}$|^\d+px-|=[swh]\d.*/
/** Flickr and older Tumblr end a name in its size. */
const SIZE_CODE = /^(\d+_[\da-f]{10})_[a-z]$|^(tumblr_\w+)_\d{2,4}(?:sq)?$/
/** Tumblr gives each size a name of its own, in folders that name the picture. */
const NAMED_BY_FOLDER = /^\/[\da-f]{32}\/[\w-]+(?=\/s\d+x\d+)/

/** The same for one picture at any size and in any format. */
export function pictureKey(address: string): string {
  const [, path, query] = /^https?:\/\/[^/]+([^?#]*)\??([^#]*)/.exec(address.toLowerCase().replaceAll('%2f', '/')) ?? []
  if (!path) return address
  const byFolder = NAMED_BY_FOLDER.exec(path)
  if (byFolder) return byFolder[0]
  const folders = path.split('/').filter(Boolean)
  const file = folders.pop() ?? ''
  const stem = file.replace(/(\.(jpe?g|png|gif|webp|avif|svg)){1,2}$/, '')
  const name = stem.replace(SIZE_SUFFIX, '').replace(SIZE_CODE, '$1$2')
  // A short name such as "cover" needs its folder to tell it apart, and a script that serves pictures needs its query.
  const folder = name.length < 16 ? folders.findLast((part) => !SIZE_FOLDER.test(part)) : ''
  const choice = stem === file ? query.split('&').filter((part) => !/^(w|h|q|width|height|quality|size|resize|fit)=/.test(part)) : []
  return [folder, name, choice.join('&')].join('/')
}
