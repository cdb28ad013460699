import { escapeAddress } from '@/src/device/escapeAddress'

test.each([
  ['https://a.example/Show [1] {a|b}^.mp3', 'https://a.example/Show%20%5B1%5D%20%7Ba%7Cb%7D%5E.mp3'],
  ['https://a.example/100%.mp3?off=5%&id[]=`1\\', 'https://a.example/100%25.mp3?off=5%25&id%5B%5D=%601%5C'],
  ['https://a.example/a%20b%2fc.mp3?sig=x%3D+y', 'https://a.example/a%20b%2fc.mp3?sig=x%3D+y'],
  ['https://bücher.example/é.mp3#t=1#2', 'https://xn--bcher-kva.example/%C3%A9.mp3'],
  ['http://[::1]:8080/1.mp3', 'http://[::1]:8080/1.mp3']
])('hands %s to the system as %s', (address, escaped) => {
  expect(escapeAddress(address)).toBe(escaped)
})
