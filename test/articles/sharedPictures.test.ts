import { extractArticle } from '@/src/core/articles/extract'

import { longText } from '../support/samples'

test('a photo that is wrapped with its share buttons stays, and their icons go', () => {
  const wrapper = `<div class="photo-share"><a href="/pin"><img src="/pin.png" alt="Pin this photo to one of your boards"></a>
    <img src="/mail.png" alt="Mail"><img src="/boats.jpg" alt="Boats lying on the mud at low tide"></div>`
  const html = `<html><body><article><h1>Low tide</h1>${longText('quay')}${wrapper}${longText('dune')}</article></body></html>`
  const { imageUrls } = extractArticle({ bytes: new TextEncoder().encode(html), url: 'https://site.example/tide' })
  expect(imageUrls).toEqual(['https://site.example/boats.jpg'])
})
