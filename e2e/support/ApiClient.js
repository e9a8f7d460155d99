import packageJson from "../../package.json" with { type: "json" };

/** Calls the server directly, to prepare a test or to act as a user who has no screen in it. */
export class ApiClient {
  constructor(url, session = {}) {
    this.url = url;
    this.token = session.token;
    this.user = session.user;
    this.storeId = session.storeId;
  }

  /** Resolves to the response's JSON, and throws on a status other than 2xx. */
  async sendRequest(method, path, body) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        "X-App-Version": packageJson.version,
        // gunicorn closes an idle connection after 2 s, which would race with its reuse.
        Connection: "close",
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  get(path) {
    return this.sendRequest("GET", path);
  }

  post(path, body = {}) {
    return this.sendRequest("POST", path, body);
  }

  put(path, body) {
    return this.sendRequest("PUT", path, body);
  }

  /** Creates a user through POST /dev/users, and returns a client signed in as that user. */
  async createUser(options) {
    return new ApiClient(this.url, await this.post("/dev/users", options));
  }

  /** Erases this user's name and text, which the console would otherwise list in later tests. */
  deleteAccount() {
    return this.sendRequest("DELETE", "/me");
  }

  /** Moves the server's clock, and resolves to its new time in ISO 8601. */
  async advanceClock(advanceSeconds) {
    return (await this.post("/dev/clock", { advanceSeconds })).now;
  }

  /** Moves the server's clock to `hour` o'clock UTC on the next day. */
  async advanceClockToUtcHour(hour) {
    const now = new Date(await this.getServerTime());
    const targetMs = Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate() + 1, hour);
    await this.advanceClock((targetMs - now) / 1000);
  }

  runPeriodicTasks() {
    return this.post("/dev/periodic-tasks");
  }

  getServerTime() {
    return this.advanceClock(0);
  }
}
