const {Socket} = require('node:net');

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/;

// The app checks its online basemap by itself, and no test may reach that host.
// Node's own modules outlive a test file, so the first `connect` is kept.
const {connect} = Socket.prototype;
const unguarded = connect.unguarded ?? connect;

Socket.prototype.connect = function (...args) {
  const [target, name] = args.flat();
  const host = target?.host ?? (typeof name === 'string' ? name : 'localhost');
  if (LOOPBACK.test(host)) {
    return unguarded.apply(this, args);
  }
  const refusal = Object.assign(new Error(`Tests may not reach ${host}.`), {
    code: 'ENOTFOUND',
  });
  this.connecting = true;
  process.nextTick(() => this.destroy(refusal));
  return this;
};
Socket.prototype.connect.unguarded = unguarded;
