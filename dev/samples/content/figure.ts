export function figure(picture: string, description: string, caption: string): string {
  return `<figure><img src="../media/${picture}" alt="${description}" width="1200" height="800"><figcaption>${caption}</figcaption></figure>`
}
