module.exports = {...require('./startBackend'), ...require('./startStandIn')};
