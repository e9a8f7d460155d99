import { JobType } from "../api/generated/enums";
import { calculateCashDueLbp, getJobCommand } from "./jobs";

test("an unknown job type is an error", () => {
  expect(() => calculateCashDueLbp({ type: "errand" })).toThrow("Unknown job type: errand");
});

test.each(Object.values(JobType))("a command on a %s names its ID", (type) => {
  expect(getJobCommand({ type, id: "job-1" }, "complete").args).toEqual({ [`${type}Id`]: "job-1" });
});
