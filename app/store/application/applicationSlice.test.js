import { buildApplication } from "../../../dev/testing/applicationFactories";
import {
  applicationSlice,
  selectApplication,
  selectTypedValues,
  valuesTyped,
  applicationReceived,
} from "./applicationSlice";

/** Returns the state after the applicant types a correction and `application` then arrives. */
function receiveDuringCorrection(application) {
  const actions = [
    applicationReceived(buildApplication({ version: 5, state: "needs_changes" })),
    valuesTyped({ town: "Jbeil" }),
    applicationReceived(application),
  ];
  return { application: actions.reduce(applicationSlice.reducer, undefined) };
}

test("a late event does not revert the application", () => {
  const state = receiveDuringCorrection(buildApplication({ version: 4, state: "submitted" }));

  expect(selectApplication(state).state).toBe("needs_changes");
});

test("a late event keeps the typed corrections", () => {
  const state = receiveDuringCorrection(buildApplication({ version: 4, state: "submitted" }));

  expect(selectTypedValues(state)).toEqual({ town: "Jbeil" });
});

test("a second review clears the corrections typed for the first", () => {
  const state = receiveDuringCorrection(
    buildApplication({
      version: 8,
      state: "needs_changes",
      reviewedAt: "2027-01-09T09:00:00+00:00",
    }),
  );

  expect(selectTypedValues(state)).toEqual({});
});
