/** Replaces `fields` in the JSON of each response that matches `pattern`. */
export function overrideResponse(page, pattern, fields) {
  return page.route(pattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
