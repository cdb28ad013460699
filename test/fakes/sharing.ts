export function createFakeSharing() {
  const sharing = {
    missingSchemes: [],
    hasMailClient: true,
    /** The contents of the file that the user will pick. */
    picked: null,
    opened: [],
    sheets: [],
    mails: [],
    copied: [],
    exported: [],

    open: async (url) => !sharing.missingSchemes.includes(url.split(':')[0]) && sharing.opened.push(url) > 0,
    showShareSheet: async (message) => void sharing.sheets.push(message),
    composeMail: async (mail) => sharing.hasMailClient && sharing.mails.push(mail) > 0,
    copy: async (text) => void sharing.copied.push(text),
    async exportFile({ name, parts }) {
      let text = ''
      for await (const part of parts) text += part
      sharing.exported.push({ name, text })
    },
    takeIncoming: () => [],
    async pickFile() {
      const bytes = sharing.picked === null ? null : new Uint8Array(Buffer.from(sharing.picked))
      return bytes && { size: bytes.length, bytes: async (start = 0, count = bytes.length) => bytes.subarray(start, start + count) }
    }
  }
  return sharing
}
