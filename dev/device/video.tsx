import type { ComponentType, ReactNode } from 'react'

import type { MediaPlayer } from '@/src/types/device'
import type { VideoViewProps } from '@/src/types/views'

import { createMediaPlayer } from './mediaPlayer'

/** In a browser, expo-video plays only while its view is mounted. Here one element plays, and each view borrows it. */
export function createVideo(): { player: MediaPlayer; View: ComponentType<VideoViewProps> } {
  const video = Object.assign(document.createElement('video'), { playsInline: true, preload: 'auto' })
  // A video that leaves the document is paused, so it waits in a hidden place between views.
  const hosts: HTMLElement[] = [document.body.appendChild(Object.assign(document.createElement('div'), { hidden: true }))]

  function borrow(host: HTMLDivElement): () => void {
    hosts.unshift(host)
    host.append(video)
    return () => {
      hosts.splice(hosts.indexOf(host), 1)
      hosts[0].append(video)
    }
  }

  function View({ label }: VideoViewProps): ReactNode {
    return <div ref={borrow} className="video" role="img" aria-label={label} />
  }

  return { player: createMediaPlayer(video), View }
}
