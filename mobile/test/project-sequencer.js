const { default: Sequencer } = require('@jest/test-sequencer');

/** In ascending order of transpilation time. */
const PROJECT_ORDER = ['node', 'android', 'ios'];

function getProjectIndex(test) {
  return PROJECT_ORDER.indexOf(test.context.config.displayName.name);
}

/**
 * Runs one file of each project first, then the other files in PROJECT_ORDER. With an empty cache,
 * workers that start files of one project simultaneously each transpile the same modules.
 */
module.exports = class ProjectSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests).sort((a, b) => getProjectIndex(a) - getProjectIndex(b));
    const firstTests = sortedTests.filter(
      (test, index) => test.context !== sortedTests[index - 1]?.context,
    );
    return [...new Set([...firstTests, ...sortedTests])];
  }
};
