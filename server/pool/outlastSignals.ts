// Ctrl-C and service managers signal every process of the server. A worker must outlast that, to finish
// the requests being drained. Its pool ends it, and it exits by itself if the server dies.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
