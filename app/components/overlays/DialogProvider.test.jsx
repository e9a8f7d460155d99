import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Fragment } from "react";
import { Keyboard } from "react-native";
import { useConfirm } from "../../hooks/useConfirm";
import { ServicesContext } from "../../hooks/useServices";
import DialogProvider from "./DialogProvider";

const SERVICES = { layoutDirection: { DirectionRoot: Fragment } };
const DIALOG = { icon: "trash", title: "Delete this place?", confirmLabel: "Delete" };

function Providers({ children }) {
  return (
    <ServicesContext value={SERVICES}>
      <DialogProvider>{children}</DialogProvider>
    </ServicesContext>
  );
}

function Caller({ onRender }) {
  onRender(useConfirm());
  return null;
}

function renderCaller() {
  const onRender = jest.fn();
  const answers = [];
  render(<Caller onRender={onRender} />, { wrapper: Providers });
  const [confirm] = onRender.mock.lastCall;
  return {
    answers,
    requestDialog: () =>
      act(async () => {
        confirm(DIALOG).then((answer) => answers.push(answer));
      }),
    unmount: () => act(async () => screen.rerender(<></>)),
  };
}

function pressConfirmButton() {
  return act(async () => fireEvent.press(screen.getByText(DIALOG.confirmLabel)));
}

test("the confirm button resolves a dialog to true", async () => {
  const caller = renderCaller();
  await caller.requestDialog();

  await pressConfirmButton();

  expect(caller.answers).toEqual([true]);
});

test("a second request of the same caller queues no second dialog", async () => {
  const caller = renderCaller();
  await caller.requestDialog();
  await caller.requestDialog();

  await pressConfirmButton();

  expect(screen.queryByText(DIALOG.title)).toBeNull();
});

test("a dialog closes unconfirmed when its caller unmounts", async () => {
  const caller = renderCaller();
  await caller.requestDialog();

  await caller.unmount();

  expect(screen.queryByText(DIALOG.title)).toBeNull();
  expect(caller.answers).toEqual([false]);
});

test("an unmounted caller opens no dialog", async () => {
  const caller = renderCaller();
  await caller.unmount();

  await caller.requestDialog();

  expect(screen.queryByText(DIALOG.title)).toBeNull();
  expect(caller.answers).toEqual([false]);
});

test("a dialog dismisses the keyboard", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await renderCaller().requestDialog();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
