import add from './add.json'
import backup from './backup.json'
import core from './core.json'
import extract from './extract.json'
import lists from './lists.json'
import network from './network.json'
import notebook from './notebook.json'
import offline from './offline.json'
import parse from './parse.json'
import player from './player.json'
import podcasts from './podcasts.json'
import reader from './reader.json'

/** English strings that await translation. */
export const DRAFTS = [add, backup, core, extract, lists, network, notebook, offline, parse, player, podcasts, reader]

export type Drafts = typeof add &
  typeof backup &
  typeof core &
  typeof extract &
  typeof lists &
  typeof network &
  typeof notebook &
  typeof offline &
  typeof parse &
  typeof player &
  typeof podcasts &
  typeof reader
