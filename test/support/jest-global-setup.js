const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

module.exports = function createTestDirectory() {
  const testDirectory = mkdtempSync(join(tmpdir(), 'varda-jest-'));
  process.env.VARDA_TEST_DIRECTORY = testDirectory;
  process.on('exit', () => rmSync(testDirectory, { recursive: true, force: true }));
};
