const {setTimeout: sleep} = require('node:timers/promises');

exports.postJson = (url, body) =>
  fetch(url, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });

exports.upload = (server, name, content, field = 'file') => {
  const body = new FormData();
  body.append(field, new File([content], name));
  return fetch(`${server.url}/convert`, {method: 'POST', body});
};

/** The first truthy value that `look` gives. */
exports.eventually = async look =>
  (await look()) || sleep(50).then(() => exports.eventually(look));

exports.jobOf = async (server, id) =>
  (await fetch(`${server.url}/convert/${id}`)).json();

exports.endOfJob = (server, id) =>
  exports.eventually(async () => {
    const job = await exports.jobOf(server, id);
    return !['queued', 'converting'].includes(job.status) && job;
  });
