import { useMemo } from "react";
import { baseApi } from "../api/baseApi";

/** Loads an entry of the generated PAGED_LISTS. `items` is undefined until a page has loaded. */
export function usePagedList(list, params = {}, options = {}) {
  const query = baseApi.useGetPagesInfiniteQuery({ ...list, params }, options);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  return { ...query, items };
}
