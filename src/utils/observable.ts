import type { Observable, Unsubscribe } from '@/src/types/device'

export interface Emitter<Event> {
  emit(event: Event): void
  subscribe(listener: (event: Event) => void): Unsubscribe
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>()
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    }
  }
}

export interface Store<Value> extends Observable<Value> {
  set(value: Value): void
}

export function createStore<Value>(initial: Value): Store<Value> {
  const { emit, subscribe } = createEmitter<Value>()
  let current = initial
  return {
    get: () => current,
    set(value) {
      if (value === current) return
      current = value
      emit(value)
    },
    subscribe
  }
}
