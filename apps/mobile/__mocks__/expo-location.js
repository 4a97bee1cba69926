// A phone that has not been asked for its location. A test that needs more has a mock of its own.
const refused = async () => ({ granted: false });

module.exports = {
  Accuracy: {},
  getForegroundPermissionsAsync: refused,
  requestForegroundPermissionsAsync: refused,
  getBackgroundPermissionsAsync: refused,
};
