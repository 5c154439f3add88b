import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { BarChart as LibraryBars } from "react-native-gifted-charts";
import { BarChart } from ".";

// The library leaves a timer running, which would outlive the test.
jest.useFakeTimers();

test("a chart has a summary, draws once it has a width, and shows the figure under a finger", async () => {
  const bars = [
    { label: "Jan", values: [300] },
    { label: "Feb", values: [-100] },
  ];
  render(<BarChart summary="Sales fell" bars={bars} formatValue={(value) => `$${value}`} />);
  expect(screen.getByRole("img", { name: "Sales fell" })).toBeTruthy();

  const find = (prop) => screen.root.findAll((node) => node.type === "View" && node.props[prop]).at(-1);
  fireEvent(find("onLayout"), "layout", { nativeEvent: { layout: { width: 200 } } });
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(LibraryBars).props.data.map(({ value }) => value)).toEqual([0, 3, -1]),
  );

  fireEvent(find("onResponderGrant"), "responderGrant", { nativeEvent: { locationX: 150 } });
  expect(screen.getByText("$-100")).toBeTruthy();
});
