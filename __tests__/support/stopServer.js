const { once } = require('node:events');

module.exports = async function stopServer() {
  const exitPromise = once(globalThis.testServer, 'close');
  globalThis.testServer.kill();
  await exitPromise;
};
