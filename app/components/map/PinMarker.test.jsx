import { render, screen } from "@testing-library/react-native";
import { MapScaleContext } from "./MapCanvas";
import PinMarker from "./PinMarker";

jest.mock("./LabelledMarker", () => "LabelledMarker");

test.each([
  ["absent", undefined, "above"],
  ["south", { lat: -0.01, lng: 0 }, "above"],
  ["far to the north-east", { lat: 0.01, lng: 0.01 }, "above"],
  ["slightly east of north", { lat: 0.01, lng: 0.001 }, "left"],
  ["slightly west of north", { lat: 0.01, lng: -0.001 }, "right"],
])("with the other end %s (%j), the label's side is %s", (_case, otherEnd, expectedSide) => {
  render(
    <MapScaleContext value={{ degreesPerPoint: 0.0001 }}>
      <PinMarker kind="pickup" coordinate={{ lat: 0, lng: 0 }} otherEnd={otherEnd} />
    </MapScaleContext>,
  );

  expect(screen.root).toHaveProp("labelSide", expectedSide);
});

test.each([
  [false, undefined],
  [true, "2 min"],
])(
  "on a compact map with isLabelRequired %s, the label is %s",
  (isLabelRequired, expectedLabel) => {
    render(
      <MapScaleContext value={{ degreesPerPoint: 0.0001, isCompact: true }}>
        <PinMarker
          kind="pickup"
          coordinate={{ lat: 0, lng: 0 }}
          label="2 min"
          isLabelRequired={isLabelRequired}
        />
      </MapScaleContext>,
    );

    expect(screen.root.props.label).toBe(expectedLabel);
  },
);
