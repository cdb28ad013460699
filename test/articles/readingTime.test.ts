import { page, story } from './samples'

test.each([
  ['nothing', '', 0],
  ['markup alone', '<img alt="a b c" src="/a.png">'.repeat(500), 0],
  ['1,150 English words', story(46), 5],
  ['1,600 Chinese characters', '潮水提前上涨了啊。'.repeat(200), 5],
  ['2,400 Japanese characters', '今朝は潮が早く満ちました。'.repeat(200), 5],
  ['6,000 Thai characters', 'เรือออกทะเลแต่เช้า '.repeat(333), 5]
])('the time to read %s is in whole minutes', async (_, body, minutes) => {
  expect((await page({ body })).minutes).toBe(minutes)
})
