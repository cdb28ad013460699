// Only a worker may write into a file in place. A page would copy the whole file for each piece that it appends.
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
  navigator.locks
    .request(data.name, () => write(data))
    .then(
      () => reply.postMessage(null),
      (error) => reply.postMessage(error)
    )
}
