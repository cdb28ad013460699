import { setStringAsync } from 'expo-clipboard'

export async function copy(text: string): Promise<void> {
  await setStringAsync(text)
}
