module.exports = () => global.stopBackendProcess();
