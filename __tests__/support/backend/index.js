module.exports = {...require('./startBackend')};
