// Serves an exported web build with the relay and the sample site: tsx dev/server/serve.ts FOLDER PORT
import express from 'express'

import { createDevServer } from './app'

const [root, port] = process.argv.slice(2)

createDevServer()
  .use(express.static(root))
  .get('/*route', (request, response, next) =>
    request.get('Sec-Fetch-Mode') === 'navigate' ? response.sendFile('index.html', { root }) : next()
  )
  .listen(Number(port), 'localhost')
