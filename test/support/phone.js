import assert from 'node:assert/strict';
import { assembleInspection } from '@toeboard/core/inspections/content.js';
import axios from 'axios';
import { listRecordsOf } from '../../mobile/database/records.js';
import { openDevice } from '../../mobile/sync/device.js';
import { countWork, describeWork } from '../../mobile/sync/status.js';
import { createDeviceStandIns } from './deviceStandIns.js';

const overHttp = axios.getAdapter('http');

// What can happen to a request on its way: give one of these to `Phone.intercept`.
export const dropRequest = () => Promise.reject(new Error('Network Error'));
export const loseReply = (deliver) => deliver().then(dropRequest);
export const answerWith =
  (status, data, type = 'application/json') =>
  async () => ({ status, data, headers: { 'content-type': type } });
export const failWith500 = answerWith(500, { error: { code: 'internal' } });

/** The app's own API, database and sync code, without its screens, talking to a real server. */
export class Phone {
  /** Every request that the phone has tried, as `{ call: 'POST /sync', data }`. */
  requests = [];
  clockErrorMs = 0;
  #interceptor = null;

  constructor(server) {
    this.services = createDeviceStandIns({
      http: { baseURL: `${server.url}/api`, proxy: false, adapter: (sent) => this.#carry(sent) },
      now: () => server.clock.now().getTime() + this.clockErrorMs,
      log: assert.ifError,
    });
  }

  /** A phone on which `person` has signed in and synced. */
  static async of(server, person) {
    const phone = new Phone(server);
    await phone.restart();
    await phone.signIn(person);
    await phone.sync();
    return phone;
  }

  #carry(request) {
    const call = `${request.method.toUpperCase()} ${request.url}`;
    this.requests.push({ call, data: request.data });
    const deliver = () => overHttp(request);
    const { pattern, handle } = this.#interceptor ?? {};
    return pattern?.test(call) ? handle(deliver, request) : deliver();
  }

  /** Puts `handle(deliver, request)` in the way of the calls that match, until `mend`. */
  intercept(pattern, handle) {
    this.#interceptor = { pattern, handle };
  }

  mend() {
    this.#interceptor = null;
  }

  sent = (pattern) => this.requests.filter(({ call }) => pattern.test(call));

  async restart() {
    await this.device?.close();
    this.device = await openDevice(this.services);
  }

  signIn = ({ user, password }) => this.device.session.signIn({ email: user.email, password });

  get workspace() {
    return this.device.session.state.getState().workspace;
  }

  get isOnline() {
    return this.device.connection.online.getState();
  }

  save = (...edits) => this.workspace.records.save(edits);

  edit = ({ type, id }, fields) => this.save({ type, id, ...fields });

  remove = (record) => this.edit(record, { deleted: true });

  /** Resolves to what went wrong, or null. */
  trySync = () => this.workspace.sync.now();

  sync = async () => assert.ifError(await this.trySync());

  /** All that the device holds of an inspection, tombstones included. */
  recordsOf = ({ id }) => this.workspace.db.read((sql) => listRecordsOf(sql, id));

  /** An inspection as its screens would show it; null if it is deleted or not on the device. */
  async contentOf(inspection) {
    const records = await this.recordsOf(inspection);
    const content = records.length > 0 ? assembleInspection(records) : null;
    return content?.inspection.deleted ? null : content;
  }

  list = (filters) => this.workspace.inspections.list({ limit: 1000, ...filters });

  counts = () => this.workspace.db.read(countWork);

  /** What the Sync screen would list. */
  work = () => this.workspace.db.read(describeWork);
}
