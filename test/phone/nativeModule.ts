import { EventEmitter } from 'node:events'

/** Stands in for the native half of an Expo module, under the library's real JavaScript. */
export const nativeModule = (members) => Object.assign(new Emitter(), { __expo_module_name__: 'Mock' }, members)

class Emitter extends EventEmitter {
  addListener(name, listener) {
    this.on(name, listener)
    return { remove: () => this.off(name, listener) }
  }
}
