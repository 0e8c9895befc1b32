// Piscina loads its entry with import(), and Node 20 applies no TypeScript loader to that in a worker thread.
require('tsx/cjs');

module.exports = function runWorkerJob({ modulePath, exportName, job }) {
  return require(modulePath)[exportName](job);
};
