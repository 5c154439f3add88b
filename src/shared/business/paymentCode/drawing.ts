import { encode } from "uqr";

export interface Drawing {
  /** Of the square, in modules, with its margin. */
  size: number;
  /** An SVG path of the dark modules. */
  path: string;
}

/** Level M is what the EPC prescribes, and four modules the margin that every reader expects. */
export function drawingOf(text: string): Drawing {
  const { size, data } = encode(text, { ecc: "M", border: 4 });
  const runsOf = (row: boolean[], y: number): string[] =>
    [...row.map(Number).join("").matchAll(/1+/g)].map(
      ({ index, 0: { length } }) => `M${index} ${y}h${length}v1h-${length}z`,
    );
  return { size, path: data.flatMap(runsOf).join("") };
}

export function svgOf(text: string): string {
  const { size, path } = drawingOf(text);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><rect width="${size}" height="${size}" fill="#fff"/><path d="${path}"/></svg>`;
}
