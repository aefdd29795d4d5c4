// Jest loads this file, so it imports nothing of the server and does not use the global fetch.

import { fork } from 'node:child_process';
import axios from 'axios';

const METHODS = ['get', 'post', 'patch', 'put', 'delete'];

function clientOf(url, token) {
  const http = axios.create({
    baseURL: `${url}/api`,
    adapter: 'http',
    proxy: false,
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const call = (method) => async (path, body, headers) => {
    const { status, data } = await http.request({ method, url: path, data: body, headers });
    return { status, body: data };
  };
  return { token, ...Object.fromEntries(METHODS.map((method) => [method, call(method)])) };
}

async function accepted(request) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`The stand-in answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** The stand-in in a process of its own, driven like the test backend. Run from the project's root. */
export async function spawnFake({ demo = false, port = 0 } = {}) {
  const child = fork('fake/child.js', [JSON.stringify({ demoMasters: demo, port })], {
    execArgv: [],
  });
  const exited = new Promise((resolve) => child.once('exit', resolve));
  const { url } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exited.then((code) => reject(new Error(`The stand-in stopped with code ${code}`)));
  });

  const anonymous = clientOf(url);
  async function newUser(options = {}) {
    const user = await accepted(anonymous.post('/fake/users', options));
    return { ...user, ...clientOf(url, user.token) };
  }
  const admin = await newUser({ role: 'admin' });

  return {
    url,
    anonymous,
    admin,
    newUser,
    client: (token) => clientOf(url, token),
    step: (body = {}) => accepted(admin.post('/admin/market/step', body)),
    setSwitches: (switches = {}) => accepted(anonymous.put('/fake/switches', switches)),
    async stop() {
      child.kill();
      await exited;
    },
  };
}
