const SIZE_FOLDER = /^(\d+x\d*|[swh]\d+(-.*)?|\d{2,4}|.*[,:=].*)$/
const SIZE_SUFFIX = /([-_.@](\d+x\d*|\d+w|w\d+|scaled|thumb(nail)?|small|medium|large)){1,3}$|^\d+px-|=[swh]\d.*/

/** The same for one picture at any size and in any format. */
export function pictureKey(address: string): string {
  const [, path, query] = /^https?:\/\/[^/]+([^?#]*)\??([^#]*)/.exec(address.toLowerCase().replaceAll('%2f', '/')) ?? []
  if (!path) return address
  const folders = path.split('/').filter(Boolean)
  const file = folders.pop() ?? ''
  const stem = file.replace(/(\.(jpe?g|png|gif|webp|avif|svg)){1,2}$/, '')
  const name = stem.replace(SIZE_SUFFIX, '')
  // A short name such as "cover" needs its folder to tell it apart, and a script that serves pictures needs its query.
  const folder = name.length < 16 ? folders.findLast((part) => !SIZE_FOLDER.test(part)) : ''
  const choice = stem === file ? query.split('&').filter((part) => !/^(w|h|q|width|height|quality|size|resize|fit)=/.test(part)) : []
  return [folder, name, choice.join('&')].join('/')
}
