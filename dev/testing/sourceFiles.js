import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** Returns `{ filePath, source }` of each file under `directory` that matches `pattern`. */
export function readSourceFiles(directory, pattern) {
  const absoluteDirectory = path.join(__dirname, "../..", directory);
  return readdirSync(absoluteDirectory, { recursive: true })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => ({
      filePath,
      source: readFileSync(path.join(absoluteDirectory, filePath), "utf8"),
    }));
}
