/** A GPS receiver whose fixes carry their own times, which Chromium's stand-in cannot give. */
exports.installReceiver = async page => {
  const install = () => {
    const watches = new Map();
    let lastId = 0;
    navigator.geolocation.watchPosition = onReading => {
      watches.set(++lastId, onReading);
      return lastId;
    };
    navigator.geolocation.clearWatch = id => watches.delete(id);
    window.gpsWatches = watches;
  };
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(install);
  await page.evaluate(install);
  return async readings => {
    await page.waitForFunction(() => window.gpsWatches.size > 0);
    await page.evaluate(
      all =>
        all.forEach(reading =>
          window.gpsWatches.forEach(send => send(reading)),
        ),
      readings,
    );
  };
};
