/** Replaces `fields` in the JSON of each response that matches `pattern`. */
export function overrideResponse(page, pattern, fields) {
  return page.route(pattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

/** Fulfils the next request that matches `pattern`, which then does not reach the server. */
export function mockNextResponse(page, pattern, response) {
  return page.route(pattern, (route) => route.fulfill(response), { times: 1 });
}
