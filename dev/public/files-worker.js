// Only a worker may write into a file in place. A page would copy the whole file for each piece that it appends.
let last = Promise.resolve()

async function write({ folder, name, bytes, append }) {
  const file = await (await folder.getFileHandle(name, { create: true })).createSyncAccessHandle()
  try {
    if (!append) file.truncate(0)
    file.write(bytes, { at: file.getSize() })
  } finally {
    file.close()
  }
}

self.onmessage = ({ data, ports: [reply] }) => {
  last = last
    .then(() => write(data))
    .then(
      () => reply.postMessage(null),
      (error) => reply.postMessage(error)
    )
}
