import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { BarChart as LibraryBars } from "react-native-gifted-charts";
import { Path } from "react-native-svg";
import { BarChart, LineChart } from ".";
import { ChartFrame } from "./ChartFrame";

// The library leaves a timer running, which would outlive the test.
jest.useFakeTimers();

const find = (prop) => screen.root.findAll((node) => node.type === "View" && node.props[prop]).at(-1);

test("a chart has a summary, draws once it has a width, and shows the figure under a finger", async () => {
  const bars = [
    { label: "Jan", values: [300] },
    { label: "Feb", values: [-100] },
  ];
  render(<BarChart summary="Sales fell" bars={bars} formatValue={(value) => `$${value}`} />);
  expect(screen.getByRole("img", { name: "Sales fell" })).toBeTruthy();

  fireEvent(find("onLayout"), "layout", { nativeEvent: { layout: { width: 200 } } });
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(LibraryBars).props.data.map(({ value }) => value)).toEqual([0, 3, -1]),
  );

  fireEvent(find("onResponderGrant"), "responderGrant", { nativeEvent: { locationX: 150 } });
  expect(screen.getByText("$-100")).toBeTruthy();
});

// A browser skips a path that it cannot read, but Android throws.
test.each([[[0]], [[0, 0]], [[-5, -5]], [[7, -3, 10 ** 14]]])(
  "a line of %j is drawn with real numbers",
  async (values) => {
    const points = values.map((value, at) => ({ date: `2026-01-0${at + 1}`, value }));
    render(<LineChart summary="Balance" points={points} formatValue={String} />);
    fireEvent(find("onLayout"), "layout", { nativeEvent: { layout: { width: 200 } } });
    const paths = await waitFor(() => screen.UNSAFE_getAllByType(Path));
    expect(paths.map(({ props }) => props.d).join()).not.toMatch(/NaN|Infinity|undefined/);
  },
);

test("the lowest value stands beneath the plot only where the line comes down to it", () => {
  const points = [260, 120].map((value, at) => ({ date: `2026-01-0${at + 1}`, value }));
  const chart = { summary: "Stock", points, formatValue: String };
  render(<LineChart {...chart} />);
  expect(screen.UNSAFE_getByType(ChartFrame).props.beneath).toBe("Low 120");
  screen.rerender(<LineChart {...chart} reference={{ value: 40, label: "Minimum" }} />);
  expect(screen.UNSAFE_getByType(ChartFrame).props).toMatchObject({
    captions: ["High 260", "Low 120"],
    beneath: undefined,
  });
});
