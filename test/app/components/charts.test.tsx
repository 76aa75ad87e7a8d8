import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { roomySpan } from "../../../src/components/charts/drawing";
import Plot from "../../../src/components/charts/Plot";
import { scaleLabel, timeDrawing } from "../../../src/components/charts/timeDrawing";

test.each([
    [180_000, [140_000, 190_000], "$180k"],
    [12_500_000, [11_000_000, 13_000_000], "$12.5M"],
    [12_400_000, [12_300_000, 12_600_000], "$12.4M"],
    [62_500, [61_000, 63_000], "$62,500"],
    [10.4, [10.1, 10.6], "$10.40"],
    [-20_000, [-30_000, 50_000], "−$20k"],
    [0, [0, 50_000], "$0"],
])("%d on a scale of %j is labeled %s", (dollars, span, label) => {
    expect(scaleLabel(dollars, span)).toBe(label);
});

test("a flat line, or one at zero, still gets a scale to sit in", () => {
    expect(roomySpan([10, 10])).toEqual([9, 11]);
    expect(roomySpan([0, 0])).toEqual([0, 0.1]);
});

test.each([
    ["area", 2],
    ["steps", 1],
    ["bars", 3],
])("a phone draws %s with its own SVG paths", (shape, pathCount) => {
    const days = ["2027-01-04", "2027-01-05", "2027-01-06"];
    const drawing = timeDrawing(days, [
        { name: "Value", shape, color: "blue", values: ["10", "12", "11"] },
    ]);
    render(<Plot drawing={drawing} width={300} height={120} />);

    const outlines = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d);
    expect(outlines).toHaveLength(pathCount);
    expect(outlines.join()).not.toContain("NaN");
    const browserTags = ["g", "path", "line", "text", "tspan"];
    expect(browserTags.flatMap((tag) => screen.UNSAFE_queryAllByType(tag))).toHaveLength(0);
});
