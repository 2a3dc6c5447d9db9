const {startBackendProcess} = require('./startBackendProcess');

module.exports = async () => {
  global.stopBackendProcess = await startBackendProcess({isSeeded: false});
};
